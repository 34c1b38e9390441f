import { defineWording } from './wording';

export const support = defineWording({
  pt: {
    title: 'Suporte',
    intro: 'Conte o que aconteceu ou do que você precisa. A resposta vai para {{email}}.',
    subject: 'Assunto',
    body: 'Mensagem',
    send: 'Enviar',
    accepted: 'Mensagem registrada. Acompanhe o envio nesta tela.',
    acceptedOffline: 'A mensagem será enviada quando a conexão voltar.',
    past: 'Suas mensagens',
    queued: 'Na fila',
    sent: 'Enviada',
  },
  en: {
    title: 'Support',
    intro: 'Tell us what happened or what you need. The answer goes to {{email}}.',
    subject: 'Subject',
    body: 'Message',
    send: 'Send',
    accepted: 'Message recorded. This screen shows when it is sent.',
    acceptedOffline: 'The message will be sent when the connection is back.',
    past: 'Your messages',
    queued: 'Queued',
    sent: 'Sent',
  },
});
