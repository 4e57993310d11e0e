import { startDrill, startMock, startPacer, startRound } from './actions';

/** Every screen with a running clock. Some need Premium. */
export const PLAYERS = [
  { name: 'a mock', startPlayer: startMock, leaveLabel: 'Leave mock' },
  {
    name: 'a mock’s timed instructions',
    startPlayer: () => startMock({ kind: 'full' }),
    leaveLabel: 'Leave mock',
  },
  { name: 'a drill', startPlayer: startDrill, leaveLabel: 'Leave drill' },
  {
    name: 'a trainer’s round',
    startPlayer: startRound,
    leaveLabel: 'Leave round',
  },
  {
    name: 'the pacer',
    startPlayer: startPacer,
    leaveLabel: 'Leave it running',
  },
];
