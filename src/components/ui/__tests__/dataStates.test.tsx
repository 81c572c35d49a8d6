import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppText, Button, QueryState, RecoveryBoundary, Screen } from '..';
import { buildSessionCreation, buildSessionsQuery } from '../../../db/sessions';
import { AppError } from '../../../domain/common/errors';
import { useAction } from '../../../hooks/common/useAction';
import { useRecords } from '../../../hooks/common/useRecords';
import { renderWithAccount, TEST_USER_ID } from '../../../test-utils/renderWithAccount';

const request = buildSessionCreation(
  TEST_USER_ID,
  'ana_1',
  { date: '2027-01-07', type: 'court', startTime: null, durationMin: 90, rpe: 6 },
  false,
);

function SessionCount() {
  const { records, status } = useRecords(
    buildSessionsQuery(TEST_USER_ID, { cacheName: 'recent', startDate: '2027-01-01' }),
  );
  return (
    <Screen title="Sessions">
      <QueryState status={status}>
        <AppText>{`Count ${records.length}`}</AppText>
      </QueryState>
    </Screen>
  );
}

const runAndSettle = runStep =>
  act(async () => {
    await runStep();
    await jest.advanceTimersByTimeAsync(20);
  });

beforeEach(() => jest.useFakeTimers());

test('a query shows loading, then an error with retry, and empty only once the server answers', async () => {
  const { observersByCollection } = await renderWithAccount(<SessionCount />);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await runAndSettle(() =>
    observersByCollection.get('sessions').onError(new AppError('failed', 'Injected failure')),
  );
  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  expect(screen.queryByText('Count 0')).toBeNull();
  await runAndSettle(() => observersByCollection.get('sessions').onRecords([]));
  expect(screen.getByText('Count 0')).toBeOnTheScreen();
});

test('a queued write shows at once, and its refusal removes it with a message', async () => {
  const { observersByCollection, writeQueue, sendItem } = await renderWithAccount(<SessionCount />);
  await runAndSettle(() => observersByCollection.get('sessions').onRecords([]));
  await runAndSettle(() => writeQueue.enqueueWrite(request));
  expect(screen.getByText('Count 1')).toBeOnTheScreen();

  sendItem.mockRejectedValue(new AppError('refused', 'Injected refusal'));
  await runAndSettle(writeQueue.replayItems);
  expect(screen.getByText('Count 0')).toBeOnTheScreen();
  expect(screen.getByText('Not saved: Court session on Thu 7 Jan')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(screen.queryByText(/Not saved/)).toBeNull();
});

test('a render error shows the recovery screen and keeps the queue', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('Injected render error');
  });
  const { writeQueue, store } = await renderWithAccount(
    <RecoveryBoundary>
      <Content />
    </RecoveryBoundary>,
  );
  await runAndSettle(() => writeQueue.enqueueWrite(request));
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  Content.mockReturnValue(<AppText>Recovered</AppText>);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  expect(store.getState().writeQueue.items).toMatchObject([request]);
  consoleError.mockRestore();
});

test('a double tap runs an action once', async () => {
  const saveEntry = jest.fn().mockResolvedValue(undefined);
  function SaveButton() {
    return <Button label="Save" onPress={useAction(saveEntry).runAction} />;
  }
  await renderWithAccount(<SaveButton />);
  await runAndSettle(() => [1, 2].forEach(() => fireEvent.press(screen.getByRole('button'))));
  expect(saveEntry).toHaveBeenCalledTimes(1);
});
