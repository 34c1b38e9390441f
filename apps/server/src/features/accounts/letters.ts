import { LINK_HOURS } from '@monitor-fiscal/domain/accounts';
import type { IssuedLink } from './links';

export const letter = (subject: string, ...paragraphs: string[]) => ({
  subject,
  text: `${['Olá,', ...paragraphs, 'Monitor Fiscal'].join('\n\n')}\n`,
});

const orByCode = ({ token }: IssuedLink, button: string) =>
  `No aplicativo, você também pode tocar em "${button}" e colar este código:\n${token}`;

export const inviteLetter = (organizationName: string, link: IssuedLink) =>
  letter(
    `Convite para o Monitor Fiscal: ${organizationName}`,
    `${organizationName} convidou você para acompanhar os recursos federais do município no Monitor Fiscal.`,
    `Para criar sua senha, abra o link:\n${link.url}`,
    orByCode(link, 'Tenho um convite'),
    `O convite vale por ${LINK_HOURS.invite / 24} dias e só pode ser usado uma vez. Se você não o esperava, ignore esta mensagem.`,
  );

export const resetLetter = (link: IssuedLink) =>
  letter(
    'Crie uma nova senha no Monitor Fiscal',
    `Recebemos um pedido para trocar a sua senha. Para criar outra, abra o link:\n${link.url}`,
    orByCode(link, 'Já tenho o código'),
    `O link vale por ${LINK_HOURS.reset} horas. Se você não fez o pedido, ignore esta mensagem: sua senha continua a mesma.`,
  );

export const passwordChangedLetter = () =>
  letter(
    'Sua senha do Monitor Fiscal foi alterada',
    'Sua senha foi alterada, e os outros aparelhos conectados à sua conta foram desconectados.',
    'Se não foi você, toque em "Esqueci minha senha" na tela de entrada e avise o administrador da sua organização.',
  );
