import type { BinderParams, Feature } from '../../components/routes';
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

const FORM = { presentation: 'sheet', requiresEditAccess: true } as const;

export const documentsFeature: Feature = {
  screens: [
    { name: 'Documents', component: DocumentsScreen },
    { name: 'DocumentViewer', component: DocumentViewerScreen },
    { name: 'EditDocument', component: EditDocumentSheet, ...FORM },
    { name: 'NewDocument', component: NewDocumentSheet, ...FORM },
    { name: 'PacketOrder', component: PacketOrderSheet, ...FORM },
  ],
  Effects: DocumentEffects,
};
