import { randomUUID } from 'node:crypto';
import { Refusal } from '@monitor-fiscal/domain';
import * as api from '@monitor-fiscal/domain/accounts';
import type { StandInPart } from './server';

export const PASSWORD = 'senha de teste';
export const INVITE_TOKEN = 'ab12'.repeat(12);
export const COLLEAGUE = 'colega@teste.example';

export const accountsPart: StandInPart = ({ serve, me }) => {
  const newMember = (email, fields) => ({
    ...me.member,
    id: randomUUID(),
    email,
    inviteExpiresAt: null,
    ...fields,
  });
  let others = [newMember(COLLEAGUE, { role: 'member' })];
  const roster = () => [{ ...me.member, inviteExpiresAt: null }, ...others];
  const admins = () =>
    roster().filter(({ role, status }) => role === 'admin' && status === 'active');
  const invitationOf = member => ({
    ...member,
    inviteToken: INVITE_TOKEN,
    inviteUrl: api.webLinkTo('https://monitor.example', { purpose: 'invite', token: INVITE_TOKEN }),
    mailed: false,
  });
  function refuseUnless(holds, code) {
    if (!holds) {
      throw new Refusal(code, 'Refused');
    }
  }
  const keepAnAdmin = id =>
    refuseUnless(
      admins().some(admin => admin.id !== id),
      'last_admin',
    );

  serve(api.signIn, ({ body }) => {
    refuseUnless(body.password === PASSWORD, 'wrong_credentials');
    return { token: randomUUID() };
  });
  serve(api.signOut, () => undefined);
  serve(api.getMe, () => ({ ...me, checkedAt: new Date().toISOString() }));
  serve(api.updateProfile, ({ body }) => Object.assign(me.member, body));
  serve(api.previewLink, ({ body }) => {
    refuseUnless(body.token === INVITE_TOKEN, 'invalid_token');
    return { purpose: 'invite', email: me.member.email, organizationName: me.organization.name };
  });
  serve(api.acceptInvite, () => ({ token: randomUUID() }));
  serve(api.resetPassword, () => ({ token: randomUUID() }));
  serve(api.forgotPassword, () => undefined);
  serve(api.changePassword, ({ body }) =>
    refuseUnless(body.currentPassword === PASSWORD, 'wrong_password'),
  );
  serve(api.deleteAccount, ({ body }) => {
    refuseUnless(body.password === PASSWORD, 'wrong_password');
    if (me.member.role === 'admin') {
      keepAnAdmin(me.member.id);
    }
  });

  serve(api.listAdmins, () => ({ items: [{ email: 'admin@teste.example' }], nextCursor: null }));
  serve(api.listMembers, () => ({ items: roster(), nextCursor: null }));
  serve(api.inviteMember, ({ body: { email, role } }) => {
    refuseUnless(!roster().some(member => member.email === email), 'conflict');
    const inviteExpiresAt = new Date(Date.now() + api.LINK_HOURS.invite * 3_600_000).toISOString();
    others.push(newMember(email, { role, status: 'invited', inviteExpiresAt }));
    return invitationOf(others.at(-1));
  });
  serve(api.resendInvite, ({ params }) => invitationOf(others.find(({ id }) => id === params.id)));
  serve(api.changeRole, ({ params, body }) => {
    keepAnAdmin(params.id);
    return Object.assign(
      [me.member, ...others].find(({ id }) => id === params.id),
      body,
    );
  });
  serve(api.removeMember, ({ params }) => {
    keepAnAdmin(params.id);
    others = others.filter(({ id }) => id !== params.id);
  });
};
