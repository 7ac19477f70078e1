import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { TaskRow } from '../../components/TaskRow';
import { useTaskToggle } from '../../components/useTaskToggle';
import { applyTaskSnapshots } from '../../domain/task';
import { listOwnOpenTasks } from '../../store/tasks';
import { TextButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';

const MAX_ROW_COUNT = 5;

export const MyTasksSection = observer(function MyTasksSection() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { snapshots, toggleTask } = useTaskToggle();
  const tasks = applyTaskSnapshots(listOwnOpenTasks(binderStore), snapshots, 'open');
  if (tasks.length === 0) return null;

  return (
    <Section
      title="My tasks"
      action={
        <TextButton
          label={tasks.length > MAX_ROW_COUNT ? `See all ${tasks.length}` : 'See all'}
          accessibilityLabel="See all tasks"
          onPress={() => navigation.navigate('Tasks', { binderId: binderStore.binderId })}
        />
      }
    >
      <RowGroup>
        {tasks.slice(0, MAX_ROW_COUNT).map(({ id }) => (
          <TaskRow key={id} taskId={id} isAssigneeHidden onToggle={toggleTask} />
        ))}
      </RowGroup>
    </Section>
  );
});
