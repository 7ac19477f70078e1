import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import { AddButton } from '../../components/AddButton';
import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { TaskRow } from '../../components/TaskRow';
import { usePagedRecords } from '../../components/usePagedRecords';
import { useTaskToggle } from '../../components/useTaskToggle';
import { applyTaskSnapshots } from '../../domain/task';
import { listDoneTasks, listOpenTasks } from '../../store/tasks';
import { RowGroupItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SectionListScreen } from '../../ui/SectionListScreen';
import { DoneTaskCountsCard } from './DoneTaskCountsCard';

export const TasksScreen = observer(function TasksScreen() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { snapshots, toggleTask } = useTaskToggle();
  const donePages = usePagedRecords(
    useCallback((limit: number) => listDoneTasks(binderStore, limit), [binderStore]),
  );
  const openTasks = applyTaskSnapshots(listOpenTasks(binderStore), snapshots, 'open');
  const doneTasks = applyTaskSnapshots(donePages.items, snapshots, 'done');
  const { binderId, canEdit } = binderStore;
  const openForm = () => navigation.navigate('TaskForm', { binderId });

  return (
    <SectionListScreen
      title="Tasks"
      barRight={canEdit && <AddButton label="Add task" onPress={openForm} />}
      header={openTasks.length + doneTasks.length > 0 && <DoneTaskCountsCard />}
      sections={[
        { title: 'Open', items: openTasks, emptyMessage: 'Nothing open right now.' },
        { title: 'Done', items: doneTasks },
      ]}
      renderItem={({ id }, position) => (
        <RowGroupItem {...position}>
          {/* The key stops a recycled cell from animating the previous task's check mark. */}
          <TaskRow key={id} taskId={id} onToggle={toggleTask} />
        </RowGroupItem>
      )}
      onEndReached={donePages.loadMore}
      emptyState={
        <EmptyState
          icon={ListChecks}
          title="No tasks yet"
          message={
            canEdit
              ? 'List what needs doing, so everyone can take a share.'
              : 'Tasks that the family adds will show here.'
          }
          action={canEdit ? { label: 'Add a task', icon: Plus, onPress: openForm } : undefined}
        />
      }
    />
  );
});
