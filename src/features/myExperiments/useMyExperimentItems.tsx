import { router, useFocusEffect } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useCallback, useState } from 'react';
import type { Draft } from '@/core/editor/draft';
import type { InputKind } from '@/core/experiment/inputKinds';
import type { Experiment } from '@/core/experiment/schema';
import { listEditorDrafts } from '@/storage/editorDrafts';
import { listExperiments } from '@/storage/experiments';
import { Banner } from '@/ui/Banner';
import { ListRow, type RowPosition } from '@/ui/ListRow';
import { TextButton } from '@/ui/TextButton';
import { usePalette } from '@/ui/theme';
import { ExperimentRow, isExperimentMatch } from '../home/ExperimentRow';
import { createHeadingItem, createRowItems, type HomeItem } from '../home/homeItems';
import { useDatabase } from '../settings/SettingsProvider';
import { getEditRoute } from './editorRoutes';
import { EmptyLibrary } from './EmptyLibrary';
import { ExperimentMenu } from './ExperimentMenu';

type Library = { drafts: Draft[]; experiments: Experiment[] } | 'loading' | 'failed';

/** Home's "My experiments" section. With a query and no match it is empty. */
export function useMyExperimentItems(
  query: string,
  missingKinds: readonly InputKind[],
): HomeItem[] {
  const database = useDatabase();
  const [library, setLibrary] = useState<Library>('loading');
  const reload = useCallback(() => {
    Promise.all([listEditorDrafts(database), listExperiments(database)]).then(
      ([drafts, experiments]) => setLibrary({ drafts, experiments }),
      () => setLibrary('failed'),
    );
  }, [database]);
  useFocusEffect(reload);

  if (library === 'loading') return [];
  const heading = createHeadingItem('My experiments');
  if (library === 'failed') {
    const render = (): ReactElement => (
      <Banner icon={TriangleAlert} title="Your experiments could not be loaded">
        <TextButton label="Try again" onPress={reload} />
      </Banner>
    );
    return [heading, { key: 'libraryError', type: 'libraryError', render }];
  }

  const entries = [
    ...library.drafts.map((draft) => ({
      id: `draft:${draft.id}`,
      experiment: draft,
      isDraft: true,
    })),
    ...library.experiments.map((experiment) => ({ id: experiment.id, experiment, isDraft: false })),
  ].filter(({ experiment }) => isExperimentMatch(experiment, query));
  if (entries.length === 0) {
    const emptyItem = { key: 'emptyLibrary', type: 'emptyLibrary', render: () => <EmptyLibrary /> };
    return query === '' ? [heading, emptyItem] : [];
  }
  return [
    heading,
    ...createRowItems('myExperiment', entries, ({ experiment, isDraft }, position) =>
      isDraft ? (
        <DraftRow draft={experiment} {...position} />
      ) : (
        <ExperimentRow
          experiment={experiment}
          missingKinds={missingKinds}
          accessory={
            <ExperimentMenu key={experiment.id} experiment={experiment} onDeleted={reload} />
          }
          {...position}
        />
      ),
    ),
  ];
}

function DraftRow({ draft, ...position }: RowPosition & { draft: Draft }): ReactElement {
  return (
    <ListRow
      icon={PencilLine}
      color={usePalette().warning}
      title={draft.title.trim() || 'New experiment'}
      subtitle="Tap to carry on editing"
      badge="Not saved"
      onPress={() => router.navigate(getEditRoute(draft.id))}
      {...position}
    />
  );
}
