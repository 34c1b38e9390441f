const union = (id: string, name: string) =>
  ({ programId: `fundeb:${id}`, program: `Fundeb - ${name}`, scope: 'federal' }) as const;

/** Tried in order on a line's origin. */
const UNION_PROGRAMS = [
  { origin: /\bFTI$/, ...union('full-time', 'Tempo integral') },
  { origin: /\bVAAF\b/, ...union('vaaf', 'Complementação VAAF') },
  { origin: /\bVAAT\b/, ...union('vaat', 'Complementação VAAT') },
  { origin: /\bVAAR\b/, ...union('vaar', 'Complementação VAAR') },
  { origin: /^COUN\b/, ...union('complement', 'Complementação da União') },
];

/** These taxes belong to the state and its towns already: the Union at most passes them on. */
const SHARED_TAXES = {
  programId: 'fundeb:shared-taxes',
  program: 'Fundeb - Impostos e transferências',
  scope: 'shared_tax',
} as const;

/** Undefined for `DEDU`, which is printed as a positive figure but is money taken from the town. */
export function programOfOrigin(origin: string) {
  if (origin === 'DEDU') {
    return undefined;
  }
  const { programId, program, scope } =
    UNION_PROGRAMS.find(each => each.origin.test(origin)) ?? SHARED_TAXES;
  return { programId, program, scope };
}
