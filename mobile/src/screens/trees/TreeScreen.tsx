import type { Tree } from '@frutear/core/trees';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { Card } from '../../components/base/Card';
import { FactRow } from '../../components/base/FactRow';
import { LinkRow } from '../../components/base/ListRow';
import { QueryFallback } from '../../components/base/QueryFallback';
import { Footer, Screen, ScrollBody } from '../../components/base/Screen';
import { SpeciesHeader } from '../../components/species/SpeciesHeader';
import { ConfirmTreeButton } from '../../components/trees/ConfirmTreeButton';
import { TreeLocationMap } from '../../components/trees/TreeLocationMap';
import { TreePhotoSection } from '../../components/trees/TreePhotoSection';
import { useTree } from '../../hooks/trees/useTree';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { deleteTree } from '../../lib/api/trees';
import { refreshQueries } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';
import { formatDate } from '../../lib/format/dates';
import type { StackScreenProps } from '../../lib/routes';
import { showToast } from '../../lib/toast';
import { showDialog } from '../../stores/dialog';
import { setPendingPhoto } from '../../stores/pendingPhotos';

function DeleteTreeButton({ treeId }: { treeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: deleteTree,
    onSuccess() {
      setPendingPhoto(treeId, undefined);
      void refreshQueries(queryClient, queryKeys.trees);
      showToast(t('tree.deleted'));
    },
  });

  function showDeleteDialog() {
    showDialog({
      title: t('tree.deleteTitle'),
      message: t('tree.deleteEffect'),
      actions: [
        {
          label: t('common.delete'),
          variant: 'danger',
          onPress: () => mutation.mutate(treeId, { onSuccess: () => navigation.goBack() }),
        },
      ],
    });
  }

  return (
    <Button
      shape="pill"
      variant="text"
      icon="delete-outline"
      label={t('common.delete')}
      isBusy={mutation.isPending}
      onPress={showDeleteDialog}
    />
  );
}

function ReportTreeButton({ treeId }: { treeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showReportDialog } = useSafetyActions();
  return (
    <Button
      shape="pill"
      variant="text"
      icon="flag-outline"
      label={t('safety.report')}
      onPress={() => showReportDialog('tree', treeId, navigation.goBack)}
    />
  );
}

function TreeDetails({ tree }: { tree: Tree }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateText =
    tree.confirmations > 0
      ? t('tree.lastConfirmed', { date: formatDate(tree.lastConfirmedAt) })
      : t('tree.markedOn', { date: formatDate(tree.createdAt) });
  return (
    <>
      <ScrollBody>
        <SpeciesHeader speciesId={tree.speciesId} point={tree} />
        {tree.setting === 'private' ? (
          <Callout tone="warning" icon="eye-outline" message={t('tree.privateWarning')} />
        ) : (
          <Callout icon="sprout-outline" message={t('guidance.summary')} />
        )}
        <Card>
          <FactRow
            icon="map-marker-outline"
            text={`${t(`tree.settings.${tree.setting}`)} · ${tree.city}`}
          />
          <FactRow
            icon="check-decagram-outline"
            text={t('tree.confirmationCount', { count: tree.confirmations })}
          />
          <FactRow icon="calendar-outline" text={dateText} />
          {tree.faded && (
            <Callout tone="warning" icon="help-circle-outline" message={t('tree.faded')} />
          )}
        </Card>
        <TreePhotoSection tree={tree} />
        <TreeLocationMap tree={tree} />
        <LinkRow
          title={t('tree.aboutFruit')}
          onPress={() => navigation.navigate('Species', { speciesId: tree.speciesId })}
        />
      </ScrollBody>
      <Footer>
        <ConfirmTreeButton tree={tree} />
      </Footer>
    </>
  );
}

export function TreeScreen({ route }: StackScreenProps<'Tree'>) {
  const { t } = useTranslation();
  const query = useTree(route.params.treeId);
  const tree = query.data;
  const ActionButton = tree?.mine ? DeleteTreeButton : ReportTreeButton;
  return (
    <Screen title={t('tree.title')} actions={tree && <ActionButton treeId={tree.id} />}>
      {tree ? (
        <TreeDetails tree={tree} />
      ) : (
        <QueryFallback query={query} notFoundTitle={t('tree.notFound')} />
      )}
    </Screen>
  );
}
