import { groupsSchema, MAX_GROUP_PROMPT_LENGTH, splitIntoGroups } from '@sureline/core/classroom';
import { endGroups, startGroups } from '../../api/classroomService';
import { useClassMutation } from '../../hooks/useClasses';
import { FormError, FormField, useSchemaForm } from '../forms';
import { AppButton, AppText, Dialog, formatCount, ListGroup, ListRow } from '../ui';

function StartGroupsForm({ classId, onlineCount }) {
  const { mutateAsync } = useClassMutation(classId, startGroups);
  const form = useSchemaForm({
    schema: groupsSchema,
    defaultValues: { prompt: '' },
    onSubmit: mutateAsync,
  });
  if (onlineCount < 2)
    return (
      <AppText>
        Groups of up to four share a canvas. You can start once two pupils have signed in.
      </AppText>
    );

  const groupCount = splitIntoGroups(Array.from({ length: onlineCount })).length;
  return (
    <>
      <AppText>
        The {onlineCount} pupils who are signed in will share{' '}
        {formatCount(groupCount, 'canvas', 'canvases')}, up to four on each. Unfinished lessons are
        kept for later.
      </AppText>
      <FormField
        form={form}
        name="prompt"
        label="What should they draw? (optional)"
        placeholder="Under the sea"
        maxLength={MAX_GROUP_PROMPT_LENGTH}
        onSubmitEditing={form.submit}
      />
      <FormError message={form.submitError} />
      <AppButton
        title="Start groups"
        icon="people"
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

function OpenGroups({ classId, groups, onEnded }) {
  const ending = useClassMutation(classId, (id) => endGroups(id).then(onEnded));
  return (
    <>
      <ListGroup>
        {groups.map(({ id, members }, index) => (
          <ListRow
            key={id}
            icon="people"
            tone="purple"
            title={`Group ${index + 1}`}
            subtitle={members.map(({ name }) => name).join(', ')}
          />
        ))}
      </ListGroup>
      <AppText variant="small" muted>
        A pupil who signs in late joins the smallest group. When you end the groups, their pictures
        go on the art wall.
      </AppText>
      <FormError message={ending.error?.message} />
      <AppButton title="End groups" loading={ending.isPending} onPress={() => ending.mutate()} />
    </>
  );
}

export function GroupsDialog({ schoolClass: { id, groups }, onlineCount, onClose }) {
  return (
    <Dialog title={groups[0]?.prompt ?? 'Draw in groups'} onClose={onClose}>
      {groups.length > 0 ? (
        <OpenGroups classId={id} groups={groups} onEnded={onClose} />
      ) : (
        <StartGroupsForm classId={id} onlineCount={onlineCount} />
      )}
    </Dialog>
  );
}
