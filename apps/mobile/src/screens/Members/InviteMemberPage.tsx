import { inviteMember, roleSchema } from '@monitor-fiscal/domain/accounts';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, FilterChips, InfoCard, Page } from '../../components';
import { FieldFrame, FormField, FormPage, useCheckedForm } from '../../components/forms';
import { useInvitation } from '../../hooks/useMembers';
import { goBack } from '../../navigation/open';
import { onRefusal } from '../Settings/onRefusal';
import { styles } from '../Settings/Settings.styles';
import { EMAIL_INPUT } from '../SignIn/fields';
import { InviteLink } from './components/InviteLink';

export function InviteMemberPage() {
  const { t } = useTranslation(['settings', 'accounts']);
  const form = useCheckedForm(inviteMember.body, { email: '', role: 'member' });
  const { value: role = 'member', onChange } = useController({
    control: form.control,
    name: 'role',
  }).field;
  const { invitation, invite } = useInvitation();

  if (invitation) {
    return (
      <Page
        title={t('members.invite')}
        footer={<ActionButton kind="outlined" label={t('members.done')} onPress={goBack} />}
      >
        <InfoCard style={styles.fields}>
          <InviteLink invitation={invitation} />
        </InfoCard>
      </Page>
    );
  }
  const options = [...roleSchema.options]
    .reverse()
    .map(value => ({ value, label: t(`role.${value}`) }));
  const showAlreadyMember = () => form.setError('email', { message: t('members.already') });
  return (
    <FormPage
      title={t('members.invite')}
      form={form}
      saveLabel={t('members.send')}
      onSave={values =>
        invite(values)
          .catch(onRefusal('conflict', showAlreadyMember))
          .then(() => false)
      }
    >
      <FormField
        form={form}
        name="email"
        label={t('accounts:email')}
        {...EMAIL_INPUT}
        autoComplete="off"
      />
      <FieldFrame label={t('members.role')} hint={t(`members.can.${role}`)}>
        <FilterChips label={t('members.role')} options={options} value={role} onChange={onChange} />
      </FieldFrame>
    </FormPage>
  );
}
