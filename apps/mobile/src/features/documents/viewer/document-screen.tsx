import type { StoreDocument } from '@phone-shop/domain';
import { router, Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ShareIcon from 'lucide-react-native/icons/share';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useHasPermission, useLocalQuery, useRunMutation } from '../../../data';
import { QueryBoundary, useRunAction } from '../../../feedback';
import { useServices } from '../../../services';
import {
  Button,
  Column,
  IconButton,
  Screen,
  spacing,
  ThemeContext,
  themes,
  useBottomInset,
} from '../../../ui';
import { DocumentContent } from './document-content';
import { DocumentDetails } from './document-details';
import { useShareDocument } from './use-share-document';

const HEADER_OPTIONS = {
  headerStyle: { backgroundColor: themes.dark.colors.background },
  headerTintColor: themes.dark.colors.text,
  // On iOS a swipe anywhere on the screen goes back, which conflicts with panning a zoomed image.
  fullScreenGestureEnabled: false,
};

function DeleteButton({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const runAction = useRunAction();
  const confirmation = {
    title: t('documents.deleteTitle'),
    message: t('documents.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };

  async function deleteDocument(): Promise<void> {
    await runMutation('documents.delete', { documentId });
    router.back();
  }

  // The navigator renders the header outside the screen's theme.
  return (
    <ThemeContext value={themes.dark}>
      <IconButton
        icon={TrashIcon}
        variant="plain"
        label={t('common.delete')}
        onPress={() =>
          void runAction(deleteDocument, { confirmation, successMessage: t('common.deleted') })
        }
      />
    </ThemeContext>
  );
}

function DocumentViewer({ document }: { document: StoreDocument }): ReactNode {
  const { t } = useTranslation();
  const { deleteSharedFiles } = useServices();
  const shareDocument = useShareDocument(document);
  const paddingBottom = useBottomInset() + spacing.md;
  useEffect(() => () => deleteSharedFiles(), [deleteSharedFiles]);

  return (
    <>
      <Column isFlexible>
        <DocumentContent document={document} />
      </Column>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, { paddingBottom }]}
      >
        <DocumentDetails document={document} />
        {shareDocument && (
          <Button
            icon={ShareIcon}
            label={t(
              document.mimeType === 'application/pdf' ? 'documents.openPdf' : 'documents.share',
            )}
            onPress={shareDocument}
          />
        )}
      </ScrollView>
    </>
  );
}

/** Always dark, like the camera screens. */
export function DocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const query = useLocalQuery('documents.get', { documentId });
  const canDelete = useHasPermission('deleteRecords');
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={themes.dark}>
      <Screen
        title={query.data ? t(`documents.types.${query.data.type}`) : ''}
        headerAction={query.isSuccess && canDelete && <DeleteButton documentId={documentId} />}
      >
        <Stack.Screen options={HEADER_OPTIONS} />
        {isFocused && <StatusBar style="light" />}
        <QueryBoundary query={query}>
          {(document) => <DocumentViewer document={document} />}
        </QueryBoundary>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '55%' },
  panelContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
