import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { createUser, startMemoryApi } from '../../../../test/native/memoryApi';
import { renderRoutes } from '../../../../test/native/renderRoutes';
import { classroomRoutes } from '../../navigation/routes/classroomRoutes';

const SCHOOL_CLASS = {
  id: 'class-1',
  name: 'Class 3B',
  code: 'CDF234',
  isSignInOpen: true,
  pensDownMs: 0,
  groups: [],
  pupils: [
    { id: 'pupil-1', displayName: 'Zoë', avatar: 'fox', picturePassword: ['sun', 'boat', 'fish'] },
  ],
};

jest.useFakeTimers();
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('socket.io-client', () => ({ io: () => ({ on() {}, disconnect() {} }) }));

function renderTeacherRoute(name, params) {
  const { session, routes } = startMemoryApi({ user: createUser({ kind: 'adult' }) });
  routes['GET /classes/class-1'] = () => SCHOOL_CLASS;
  return renderRoutes(classroomRoutes, { session, name, params });
}

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

test('previews the roster in a picked file', async () => {
  const file = new File(Paths.cache, 'roster.csv');
  file.write('Surname,Forename\nKing,Ada');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, size: file.size }],
  });
  await renderTeacherRoute('NewClass');

  await pressText('Import a CSV file');

  expect(await screen.findByDisplayValue('Ada K.')).toBeOnTheScreen();
});

test('sends the sign-in cards to the system print dialog', async () => {
  await renderTeacherRoute('Class', { classId: SCHOOL_CLASS.id, tab: 'pupils' });

  await pressText('Print sign-in cards');

  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.calls[0][0].html).toMatch(/Zoë.*Sun.*Boat.*Fish.*CDF 234/s);
});
