import { daySchema } from '@monitor-fiscal/domain';
import { lastDays, reversedBounds, sourcesOf } from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, InfoCard, NothingHere, Page } from '../../components';
import { useToday } from '../../hooks/useToday';
import { passOnText, useTransferNotice } from '../../hooks/useTransfers';
import type { RouteProps } from '../../navigation/routes';
import { DayRangeFields, type TypedDays } from './components/DayRangeFields';
import { GapsNotice } from './components/GapsNotice';

export function NoticePage({ params }: RouteProps<'TransferNotice'>) {
  const { t } = useTranslation('transfers');
  const today = useToday();
  const day = daySchema.safeParse(params?.day).data;
  const [range, setRange] = useState(day ? { from: day, to: day } : lastDays(7, today));
  const [days, setDays] = useState<TypedDays>(range);
  const notice = useTransferNotice(range);
  const isCurrent = days.from === range.from && days.to === range.to;
  const text = isCurrent ? notice.data?.text : undefined;

  function choose({ from, to }: TypedDays) {
    setDays({ from, to });
    if (from && to && reversedBounds({ from, to }).length === 0) {
      setRange({ from, to });
    }
  }

  return (
    <Page
      title={t('notice.title')}
      reading={notice}
      sources={sourcesOf({})}
      controls={
        <>
          <AppText variant="small" tone="muted">
            {t('notice.duty')}
          </AppText>
          <DayRangeFields days={days} onChange={choose} />
        </>
      }
      footer={
        text ? (
          <ActionButton
            icon="export-variant"
            label={t('notice.send')}
            onPress={() => passOnText(text)}
          />
        ) : undefined
      }
    >
      {({ gaps }) => (
        <>
          <GapsNotice gaps={gaps} />
          {text ? (
            <InfoCard label={t('notice.draft')}>
              <AppText variant="small" selectable>
                {text}
              </AppText>
            </InfoCard>
          ) : (
            <NothingHere
              icon="bullhorn-outline"
              title={t(isCurrent ? 'notice.nothing' : 'notice.chooseDays')}
            />
          )}
        </>
      )}
    </Page>
  );
}
