import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import type { Task } from '../domain/records';
import { formatDueDate, isTaskOverdue } from '../domain/task';
import { joinDetails } from '../domain/text';
import { getLocalDate } from '../domain/time';
import { formatRelativeDate, type TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { claimTask, isTaskClaimable } from '../store/tasks';
import { Button } from '../ui/Button';
import { CheckRow } from '../ui/CheckRow';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { useBinderStore, useTimeDisplay } from './BinderContext';
import { MemberAvatar } from './MemberAvatar';
import { useAppNavigation } from './routes';
import { useComputed } from './useComputed';
import { useWriteFeedback } from './useWriteFeedback';

function formatTaskStatus(binderStore: BinderStore, task: Task, display: TimeDisplay): string {
  if (task.completion === null) return task.dueDate ? formatDueDate(task.dueDate, display) : '';
  const { doneAt, doneBy } = task.completion;
  const dateText = formatRelativeDate(getLocalDate(doneAt, display.timeZone), display);
  return `Done ${dateText} by ${binderStore.getMemberName(doneBy)}`;
}

function formatAssignee(binderStore: BinderStore, task: Task): string {
  if (task.assigneeId === null) return 'No one yet';
  const name = binderStore.getMemberName(task.assigneeId);
  return isTaskClaimable(binderStore, task) ? `${name}, no longer in the circle` : name;
}

interface TaskRowProps {
  taskId: string;
  isAssigneeHidden?: boolean;
  onToggle: (task: Task) => void;
}

export const TaskRow = observer(function TaskRow({
  taskId,
  isAssigneeHidden = false,
  onToggle,
}: TaskRowProps) {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const reportWrite = useWriteFeedback();
  const { isLargeText } = useTheme();
  const task = useComputed(
    useCallback(() => binderStore.findRecord('task', taskId), [binderStore, taskId]),
  );
  if (!task) return null;

  const { binderId, canEdit } = binderStore;
  const showsAssignee = !isAssigneeHidden && task.completion === null;
  const statusText = formatTaskStatus(binderStore, task, display);
  const detailText = joinDetails([statusText, showsAssignee && formatAssignee(binderStore, task)]);
  const isClaimable = isTaskClaimable(binderStore, task);

  const claimButton = canEdit && isClaimable && (
    <Button
      label="I’ll do it"
      accessibilityLabel={`I’ll do it: ${task.title}`}
      variant="secondary"
      isCompact
      onPress={() => reportWrite(claimTask(binderStore, taskId))}
    />
  );
  const avatar = showsAssignee && !isClaimable && !isLargeText && task.assigneeId !== null && (
    <MemberAvatar memberId={task.assigneeId} />
  );

  return (
    <CheckRow
      title={task.title}
      label={detailText ? `${task.title}, ${detailText}` : task.title}
      isChecked={task.completion !== null}
      check={canEdit ? { label: `Done: ${task.title}`, onPress: () => onToggle(task) } : undefined}
      onPress={canEdit ? () => navigation.navigate('TaskForm', { binderId, taskId }) : undefined}
      trailing={claimButton || avatar}
    >
      {detailText !== '' && (
        <Text variant="secondary" color="textSecondary">
          {isTaskOverdue(task, display.today) ? (
            <Text variant="secondaryStrong" color="danger">
              {statusText}
            </Text>
          ) : (
            statusText
          )}
          {detailText.slice(statusText.length)}
        </Text>
      )}
    </CheckRow>
  );
});
