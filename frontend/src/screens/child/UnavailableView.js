import { ChildMessage } from '../../components/child';
import { useGoBack } from '../../hooks/useGoBack';

/** Answers a child's link to something that they cannot open. It mentions no price. */
export function UnavailableView() {
  return (
    <ChildMessage
      text="Let's pick a different one!"
      button={{ icon: 'home', label: 'Go home', onPress: useGoBack() }}
    />
  );
}
