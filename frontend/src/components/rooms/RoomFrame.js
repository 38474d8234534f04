import { HomeButton } from '../child';
import { Screen } from '../ui';

/** A Screen with the way out that suits the user of `session`. */
export function RoomFrame({ session, ...screenProps }) {
  const exitProps = session.isChild ? { left: <HomeButton /> } : { back: 'close' };
  return <Screen {...exitProps} {...screenProps} />;
}
