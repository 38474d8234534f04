import { ListGroup, Section, showErrorToast } from '../../../components/ui';
import { SwitchRow } from '../../../components/lists';
import { saveProfileFields } from '../../../sync/profileSync';

const SETTINGS = [
  {
    name: 'pressureEnabled',
    icon: 'pencil',
    title: 'Pressure sensitivity',
    subtitle: 'A firmer pen draws wider',
  },
  {
    name: 'leftHanded',
    icon: 'hand-left',
    title: 'Left-hand toolbar',
    subtitle: 'Tools placed for left-handers',
  },
];

export function DrawingSettings({ user }) {
  function saveSetting(name, value) {
    saveProfileFields(user.id, { [name]: value }).catch((error) =>
      showErrorToast("We couldn't save that setting", error),
    );
  }
  return (
    <Section title="Drawing">
      <ListGroup>
        {SETTINGS.map(({ name, ...rowProps }) => (
          <SwitchRow
            key={name}
            value={user[name]}
            onChange={(value) => saveSetting(name, value)}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
