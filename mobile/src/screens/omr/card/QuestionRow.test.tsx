import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { buildOmrSetup } from '../../../../test/omrFixtures';
import { renderWithRuntime } from '../../../../test/renderWithRuntime';
import { createTestServices } from '../../../../test/testServices';
import { startOmrSession } from '../../../services/omr/startOmrSession';
import { SessionStoreProvider } from '../SessionContext';
import { QuestionRow } from './QuestionRow';

test('marking a bubble on a 200-question sheet renders only its row', async () => {
  const services = await createTestServices();
  const session = await startOmrSession(services, buildOmrSetup({ questionCount: 200, numericQuestionNumbers: [101] }));
  const onRender = jest.fn();
  const rows = [0, 98, 99, 100, 199].map((index) => (
    <Profiler key={index} id={`row ${index + 1}`} onRender={onRender}>
      <QuestionRow index={index} />
    </Profiler>
  ));
  await renderWithRuntime(<SessionStoreProvider initialSession={session}>{rows}</SessionStoreProvider>, { services });
  onRender.mockClear();

  await act(async () => fireEvent.press(screen.getByLabelText('Question 100, choice 3')));

  expect(onRender.mock.calls.map(([id]) => id)).toEqual(['row 100']);
});
