import { EDIT_SHEET_OPTIONS, type BinderParams, type Feature } from '../../components/routes';
import { TaskSheet } from './TaskSheet';
import { TasksScreen } from './TasksScreen';

declare module '../../components/routes' {
  interface Routes {
    Tasks: BinderParams;
    TaskForm: BinderParams & { taskId?: string };
  }
}

export const tasksFeature: Feature = {
  screens: [
    { name: 'Tasks', component: TasksScreen },
    { name: 'TaskForm', component: TaskSheet, ...EDIT_SHEET_OPTIONS },
  ],
};
