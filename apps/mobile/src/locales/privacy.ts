import { defineWording } from './wording';

export const privacy = defineWording({
  pt: {
    held: {
      title: 'O que guardamos',
      text: 'Seu e-mail, seu papel na organização, sua senha em forma irreversível e o que você cria: anotações, itens acompanhados, alertas e mensagens ao suporte. Também as sessões abertas e o código para notificações do aparelho. Sua digital e seu rosto nunca saem do aparelho.',
    },
    why: {
      title: 'Para quê',
      text: 'Só para prestar o serviço que sua organização contratou e proteger sua conta. Não há publicidade, rastreamento nem venda de dados.',
    },
    who: {
      title: 'Quem vê',
      text: 'Os colegas da organização veem suas anotações, com seu e-mail. Os administradores veem a lista de membros. Nossa equipe lê suas mensagens ao suporte. Outras organizações não veem nada seu.',
    },
    where: {
      title: 'Onde fica',
      text: 'Em servidores no Brasil, com conexão cifrada. O aparelho guarda uma cópia para uso sem internet, apagada quando você sai.',
    },
    howLong: {
      title: 'Por quanto tempo',
      text: 'Enquanto você tiver conta, ou até {{removedDays}} dias após ser removido. Uma marca das redes de onde você entrou fica por {{placeDays}} dias. O histórico de mudanças de acesso fica por {{auditYears}} anos, sem o seu e-mail.',
    },
    rights: {
      title: 'Seus direitos',
      text: 'Pela LGPD (Lei 13.709/2018), você pode consultar, corrigir e apagar seus dados. Em Configurações, exporte uma cópia, exclua sua conta ou fale com o suporte, mesmo com a assinatura inativa.',
    },
  },
  en: {
    held: {
      title: 'What we hold',
      text: "Your e-mail, your role, your password in irreversible form, and what you create: notes, watch items, alerts and support messages. Also open sessions and your device's notification token. Your fingerprint and face never leave the device.",
    },
    why: {
      title: 'What for',
      text: 'Only to provide the service your organization subscribes to and to protect your account. There is no advertising, tracking or sale of data.',
    },
    who: {
      title: 'Who sees it',
      text: 'Colleagues see your notes, with your e-mail. Administrators see the list of members. Our staff read your support messages. Other organizations see nothing of yours.',
    },
    where: {
      title: 'Where it is kept',
      text: 'On servers in Brazil, over an encrypted connection. Your device keeps a copy for offline use, erased when you sign out.',
    },
    howLong: {
      title: 'For how long',
      text: 'While you have an account, or for {{removedDays}} days after removal. A fingerprint of the networks you signed in from stays for {{placeDays}} days. The history of access changes stays for {{auditYears}} years, without your e-mail.',
    },
    rights: {
      title: 'Your rights',
      text: 'Under the LGPD (Law 13,709/2018) you can see, correct and erase your data. In Settings, export a copy, delete your account or contact support, even while the subscription is inactive.',
    },
  },
});
