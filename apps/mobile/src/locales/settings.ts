import { members } from './members';
import { privacy } from './privacy';
import { defineWording } from './wording';

export const settings = defineWording({
  pt: {
    title: 'Configurações',
    profile: 'Perfil',
    role: {
      admin: 'Administrador',
      member: 'Membro',
    },
    thisDevice: 'Neste aparelho',
    lock: 'Bloqueio por biometria',
    lockCaption: 'Pede a digital ou o rosto ao abrir',
    language: 'Idioma',
    helpAndData: 'Ajuda e privacidade',
    support: 'Falar com o suporte',
    export: 'Exportar meus dados',
    exporting: 'Preparando o arquivo…',
    signOut: 'Sair',
    signingOut: 'Saindo…',
    unsentTitle_one: 'Há {{count}} alteração não enviada',
    unsentTitle_other: 'Há {{count}} alterações não enviadas',
    unsentMessage: 'Se você sair agora, o que está só neste aparelho será perdido.',
    signOutAnyway: 'Sair mesmo assim',
    subscription: {
      title: 'Assinatura',
      active: {
        status: 'Ativa',
        dates: 'Válida até {{ends}}. Sem renovação, o acesso termina em {{lastDay}}.',
      },
      grace: {
        status: 'Em carência',
        dates: 'Venceu em {{ends}}. O acesso vai até {{lastDay}}.',
      },
      lapsed: {
        status: 'Inativa',
        dates: 'Venceu em {{ends}}. O acesso terminou em {{lastDay}}.',
      },
      suspended: {
        status: 'Suspensa',
        dates: 'O acesso está suspenso. Vencimento: {{ends}}.',
      },
    },
    password: {
      title: 'Alterar senha',
      current: 'Senha atual',
      otherDevices: 'Os outros aparelhos da sua conta serão desconectados.',
      changed: 'Senha alterada',
    },
    erase: {
      title: 'Excluir minha conta',
      final: 'Não é possível desfazer.',
      what: 'Apagamos sua conta, seus alertas, seus itens acompanhados, suas mensagens ao suporte e suas anotações, que também somem para os colegas.',
      exportFirst:
        'Para guardar uma cópia, use antes "Exportar meus dados". A assinatura da organização não muda.',
      password: 'Digite sua senha para confirmar',
      confirm: 'Excluir para sempre',
      lastAdmin:
        'Você é o único administrador. Antes, torne outra pessoa administradora em Membros.',
    },
    members: members.pt,
    privacy: privacy.pt,
  },
  en: {
    title: 'Settings',
    profile: 'Profile',
    role: {
      admin: 'Administrator',
      member: 'Member',
    },
    thisDevice: 'On this device',
    lock: 'Biometric lock',
    lockCaption: 'Asks for your fingerprint or face on opening',
    language: 'Language',
    helpAndData: 'Help and privacy',
    support: 'Contact support',
    export: 'Export my data',
    exporting: 'Preparing the file…',
    signOut: 'Sign out',
    signingOut: 'Signing out…',
    unsentTitle_one: '{{count}} change has not been sent',
    unsentTitle_other: '{{count}} changes have not been sent',
    unsentMessage: 'If you sign out now, whatever is only on this device will be lost.',
    signOutAnyway: 'Sign out anyway',
    subscription: {
      title: 'Subscription',
      active: {
        status: 'Active',
        dates: 'Valid through {{ends}}. Unless renewed, access ends on {{lastDay}}.',
      },
      grace: {
        status: 'Grace period',
        dates: 'Ended on {{ends}}. Access lasts through {{lastDay}}.',
      },
      lapsed: {
        status: 'Inactive',
        dates: 'Ended on {{ends}}. Access ended on {{lastDay}}.',
      },
      suspended: {
        status: 'Suspended',
        dates: 'Access is suspended. End date: {{ends}}.',
      },
    },
    password: {
      title: 'Change password',
      current: 'Current password',
      otherDevices: 'Your other devices will be signed out.',
      changed: 'Password changed',
    },
    erase: {
      title: 'Delete my account',
      final: 'This cannot be undone.',
      what: 'We erase your account, alerts, watch items, support messages and notes, which your colleagues lose too.',
      exportFirst:
        'To keep a copy, use "Export my data" first. The organization\'s subscription does not change.',
      password: 'Enter your password to confirm',
      confirm: 'Delete for good',
      lastAdmin: 'You are the only administrator. First make someone else one, under Members.',
    },
    members: members.en,
    privacy: privacy.en,
  },
});
