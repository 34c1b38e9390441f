import * as z from 'zod';

/** The seventh digit is not checked: nine real codes break the usual rule. */
export const municipalityIdSchema = z.string().regex(/^\d{7}$/, 'Expected a 7-digit IBGE code');

export const STATES = [
  ...['AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT', 'PA'],
  ...['PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP', 'TO'],
];

export const municipalitySchema = z.object({
  id: municipalityIdSchema,
  name: z.string(),
  state: z.enum(STATES),
  timeZone: z.string(),
  /** True for the demo's invented town, which every screen and export labels as such. */
  fictional: z.boolean(),
});
export type Municipality = z.infer<typeof municipalitySchema>;

export const BRASILIA_TIME_ZONE = 'America/Sao_Paulo';

const WESTERN_TIME_ZONES: Record<string, string> = {
  AC: 'America/Rio_Branco',
  AM: 'America/Manaus',
  MS: 'America/Campo_Grande',
  MT: 'America/Cuiaba',
  RO: 'America/Porto_Velho',
  RR: 'America/Boa_Vista',
};

export const timeZoneOfState = (state: string): string =>
  WESTERN_TIME_ZONES[state] ?? BRASILIA_TIME_ZONE;

/** The form that the health ministry and the education fund use. */
export const sixDigitCode = (municipalityId: string): string => municipalityId.slice(0, 6);
