import { EDIT_SHEET_OPTIONS, type BinderParams, type Feature } from '../../components/routes';
import { DocumentEffects } from './DocumentEffects';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';
import { EditDocumentSheet } from './EditDocumentSheet';
import { NewDocumentSheet } from './NewDocumentSheet';
import { PacketOrderSheet } from './PacketOrderSheet';

declare module '../../components/routes' {
  interface Routes {
    Documents: BinderParams;
    DocumentViewer: BinderParams & { documentId: string };
    EditDocument: BinderParams & { documentId: string };
    NewDocument: BinderParams;
    PacketOrder: BinderParams;
  }
}

export const documentsFeature: Feature = {
  screens: [
    { name: 'Documents', component: DocumentsScreen },
    { name: 'DocumentViewer', component: DocumentViewerScreen },
    { name: 'EditDocument', component: EditDocumentSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'NewDocument', component: NewDocumentSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'PacketOrder', component: PacketOrderSheet, ...EDIT_SHEET_OPTIONS },
  ],
  Effects: DocumentEffects,
};
