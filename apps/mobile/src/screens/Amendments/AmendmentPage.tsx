import { type AmendmentDetail, sourceOfAmendment } from '@monitor-fiscal/domain/amendments';
import { useTranslation } from 'react-i18next';
import { Notice, Page, SourceCredit } from '../../components';
import { useAmendment } from '../../hooks/useAmendments';
import type { RouteProps } from '../../navigation/routes';
import { TrackingPanel } from '../Watchlist/components/TrackingPanel';
import {
  ActionPlanCard,
  ExecutionCard,
  OriginCard,
  PaymentsCard,
} from './components/AmendmentCards';

function AmendmentBody({ amendment }: { amendment: AmendmentDetail }) {
  const { t } = useTranslation('amendments');
  const { id, type, object, plan, actionPlan, payments, withdrawn } = amendment;
  return (
    <>
      {withdrawn && <Notice tone="warning">{t('withdrawn')}</Notice>}
      {plan?.blocked && (
        <Notice tone="warning" title={t('blockedTitle')}>
          {plan.blockedReason ?? t('noReason')}
        </Notice>
      )}
      <ExecutionCard amendment={amendment} />
      <PaymentsCard payments={payments} />
      {plan && <ActionPlanCard plan={plan} purpose={actionPlan} />}
      <OriginCard amendment={amendment} />
      <TrackingPanel entityType="amendment" entityId={id} name={object} />
      <SourceCredit sources={[sourceOfAmendment(type)]} />
    </>
  );
}

export function AmendmentPage({ params }: RouteProps<'AmendmentDetail'>) {
  const { t } = useTranslation('amendments');
  const reading = useAmendment(params.id);
  return (
    <Page
      title={t('detailTitle')}
      reading={reading}
      sources={reading.data && [sourceOfAmendment(reading.data.type)]}
    >
      {amendment => <AmendmentBody amendment={amendment} />}
    </Page>
  );
}
