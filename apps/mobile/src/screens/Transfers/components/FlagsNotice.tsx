import type { InstalmentFlag } from '@monitor-fiscal/domain/instalments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { FlagNotice } from './FlagNotice';

/** Late and short instalments, folded into one line so that the list stays in sight. */
export function FlagsNotice({ flags }: { flags: InstalmentFlag[] }) {
  const { t } = useTranslation('transfers');
  const [unfolded, setUnfolded] = useState(false);
  return unfolded || flags.length === 0 ? (
    flags.map(flag => <FlagNotice key={flag.key} flag={flag} opensProgram />)
  ) : (
    <Notice
      tone="warning"
      title={t('flag.folded', { count: flags.length })}
      onPress={() => setUnfolded(true)}
    />
  );
}
