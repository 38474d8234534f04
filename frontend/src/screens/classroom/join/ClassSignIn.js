import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSpokenText } from '../../../components/child';
import {
  AppButton,
  ControlSizeContext,
  LoadingView,
  Screen,
  StatusView,
} from '../../../components/ui';
import { findDeviceRoster, loadSignInRoster } from '../../../sync/deviceClasses';
import { ClassCodeForm } from './ClassCodeForm';
import { NamePicker } from './NamePicker';
import { PictureKeypad } from './PictureKeypad';

const POLL_INTERVAL_MS = 15_000;

function useSignInRoster(code) {
  return useQuery({
    queryKey: ['signInRoster', code],
    queryFn: () => loadSignInRoster(code),
    enabled: Boolean(code),
    placeholderData: () => findDeviceRoster(code),
    // Repeating an unknown code would use up the address's wrong-code limit.
    refetchInterval: ({ state }) =>
      state.error && state.error.code !== 'sign_in_closed' ? false : POLL_INTERVAL_MS,
    persister: undefined,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}

/**
 * A pupil's three steps: the class code, their name and their pictures. `notice` goes above them,
 * and `right` in the app bar. Without `onBack`, the first step has no Back button.
 */
export function ClassSignIn({ initialCode, notice, right, onBack }) {
  const [code, setCode] = useState(initialCode);
  const [pupilId, setPupilId] = useState(null);
  const { data, error, refetch } = useSignInRoster(code);
  const roster = error ? undefined : data;
  const pupil = roster?.pupils.find(({ id }) => id === pupilId);
  useSpokenText(error?.message);

  function getBackHandler() {
    if (pupil) return () => setPupilId(null);
    return code === initialCode ? onBack : () => setCode(initialCode);
  }

  function renderStep() {
    if (!code) return <ClassCodeForm onFound={setCode} />;
    if (pupil) return <PictureKeypad roster={roster} pupil={pupil} />;
    if (!roster && !error) return <LoadingView />;
    return (
      <>
        {roster ? (
          <NamePicker pupils={roster.pupils} onSelect={setPupilId} />
        ) : (
          <StatusView
            icon="hand-left"
            tone="amber"
            title={error.message}
            actionTitle="Try again"
            onAction={() => refetch()}
          />
        )}
        <AppButton
          title="Type a different code"
          icon="keypad"
          variant="text"
          onPress={() => setCode(undefined)}
        />
      </>
    );
  }

  const handleBack = getBackHandler();
  return (
    <ControlSizeContext value="large">
      <Screen
        key={pupil?.id}
        title={roster?.name ?? 'Join my class'}
        back={handleBack && 'arrow'}
        onBack={handleBack}
        right={right}
      >
        {!pupil && notice}
        {renderStep()}
      </Screen>
    </ControlSizeContext>
  );
}
