import { Refusal, shiftDay } from '@monitor-fiscal/domain';
import {
  getWork,
  listWorks,
  statusHistory,
  type WorkDetail,
  type WorkState,
  workStatusOn,
} from '@monitor-fiscal/domain/works';
import type { StandInPart } from './server';

export const worksPart: StandInPart = ({ serve, me, today }) => {
  function workOf(serial: number, name: string, silentDays: number, state: WorkState): WorkDetail {
    const id = `0b2a5000-0000-4000-8000-00000000000${serial}`;
    const { pctComplete, plannedEnd } = state;
    const sourceUpdatedOn = shiftDay(today, -silentDays);
    return {
      id,
      municipalityId: me.municipality.id,
      system: 'health_works',
      name,
      pctComplete,
      plannedStart: plannedEnd && shiftDay(plannedEnd, -400),
      plannedEnd,
      originalEnd: plannedEnd,
      status: workStatusOn(today, state),
      sourceStatus: null,
      sourceUpdatedOn,
      valueCents: 1_950_000_00,
      sourceRef: String(serial),
      withdrawn: false,
      history: statusHistory([{ ...state, workId: id, date: sourceUpdatedOn }], today),
    };
  }
  const rows = [
    workOf(1, 'UBS Jardim das Flores', 9, {
      reportedStatus: 'in_progress',
      pctComplete: 80,
      plannedEnd: shiftDay(today, -1),
    }),
    workOf(2, 'UBS Vila Nova', 130, {
      reportedStatus: 'not_started',
      pctComplete: null,
      plannedEnd: null,
    }),
  ];

  serve(listWorks, ({ query: { system, status } }) => ({
    items: rows
      .filter(row => row.system === (system ?? row.system) && row.status === (status ?? row.status))
      .map(({ history, ...work }) => work),
    nextCursor: null,
  }));
  serve(getWork, ({ params }) => {
    const work = rows.find(row => row.id === params.id);
    if (!work) {
      throw new Refusal('not_found', 'No such work');
    }
    return work;
  });
};
