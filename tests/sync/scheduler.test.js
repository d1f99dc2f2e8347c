import { createScheduler } from '../../src/sync/scheduler.js';
import { systemClock } from '../../src/utilities/systemClock.js';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const startScheduler = ({ fails = false, hasBacklog = false }) => {
  const seconds = [];
  const round = async () => {
    seconds.push(Date.now() / 1000);
    if (fails) throw new Error('No answer');
  };
  const scheduler = createScheduler({ round, hasBacklog: () => hasBacklog, clock: systemClock });
  scheduler.start();
  return { scheduler, seconds };
};

describe('the scheduler', () => {
  it('pulls steadily in the foreground alone, and at once on coming back', async () => {
    const { scheduler, seconds } = startScheduler({});
    await jest.advanceTimersByTimeAsync(15_000);
    scheduler.setForeground(false);
    await jest.advanceTimersByTimeAsync(100_000);
    scheduler.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(seconds).toEqual([0, 10, 20, 115]);
  });

  it('backs off to half a minute for a backlog, in the background too', async () => {
    const { scheduler, seconds } = startScheduler({ fails: true, hasBacklog: true });
    scheduler.setForeground(false);
    await jest.advanceTimersByTimeAsync(100_000);
    expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it('tries a backlog at once as the app leaves the foreground', async () => {
    const { scheduler, seconds } = startScheduler({ fails: true, hasBacklog: true });
    await jest.advanceTimersByTimeAsync(20_000);
    scheduler.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(seconds.slice(-2)).toEqual([15, 20]);
  });

  it('wakes soon once, however often it is asked', async () => {
    const { scheduler, seconds } = startScheduler({});
    for (let asks = 0; asks < 3; asks += 1) {
      await jest.advanceTimersByTimeAsync(200);
      scheduler.wakeSoon();
    }
    await jest.advanceTimersByTimeAsync(5000);
    expect(seconds).toEqual([0, 0.7]);
  });

  it('leaves no timer when stopped', async () => {
    const { scheduler } = startScheduler({});
    await jest.advanceTimersByTimeAsync(0);
    scheduler.wakeSoon();
    scheduler.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});
