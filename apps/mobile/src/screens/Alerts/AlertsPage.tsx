import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedSwitch } from '../../components';
import { InboxList } from './components/InboxList';
import { RuleList } from './components/RuleList';

const VIEWS = ['inbox', 'rules'] as const;

export function AlertsPage() {
  const { t } = useTranslation('alerts');
  const [view, setView] = useState<(typeof VIEWS)[number]>('inbox');
  const options = VIEWS.map(value => ({ value, label: t(`view.${value}`) }));
  const controls = (
    <SegmentedSwitch label={t('title')} options={options} value={view} onChange={setView} />
  );
  return view === 'inbox' ? <InboxList controls={controls} /> : <RuleList controls={controls} />;
}
