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

interface LibraryItems {
  /** The "Unfinished edits" section, or nothing. */
  draftItems: HomeItem[];
  /** The "My experiments" section. With a query and no match it is empty. */
  experimentItems: HomeItem[];
}

export function useMyExperimentItems(
  query: string,
  missingKinds: readonly InputKind[],
): LibraryItems {
  const database = useDatabase();
  const [library, setLibrary] = useState<Library>('loading');
  const reload = useCallback(() => {
    Promise.all([listEditorDrafts(database), listExperiments(database)]).then(
      ([drafts, experiments]) => setLibrary({ drafts, experiments }),
      () => setLibrary('failed'),
    );
  }, [database]);
  useFocusEffect(reload);

  if (library === 'loading') return { draftItems: [], experimentItems: [] };
  const heading = createHeadingItem('My experiments');
  if (library === 'failed') {
    const render = (): ReactElement => (
      <Banner icon={TriangleAlert} title="Your experiments could not be loaded">
        <TextButton label="Try again" onPress={reload} />
      </Banner>
    );
    const errorItem = { key: 'libraryError', type: 'libraryError', render };
    return { draftItems: [], experimentItems: [heading, errorItem] };
  }

  const draftItems = createDraftItems(
    library.drafts.filter((draft) => isExperimentMatch(draft, query)),
  );
  const experiments = library.experiments.filter((experiment) =>
    isExperimentMatch(experiment, query),
  );
  if (experiments.length === 0) {
    const emptyItem = { key: 'emptyLibrary', type: 'emptyLibrary', render: () => <EmptyLibrary /> };
    return { draftItems, experimentItems: query === '' ? [heading, emptyItem] : [] };
  }
  const rowItems = createRowItems('myExperiment', experiments, (experiment, position) => (
    <ExperimentRow
      experiment={experiment}
      missingKinds={missingKinds}
      accessory={<ExperimentMenu key={experiment.id} experiment={experiment} onDeleted={reload} />}
      {...position}
    />
  ));
  return { draftItems, experimentItems: [heading, ...rowItems] };
}

function createDraftItems(drafts: readonly Draft[]): HomeItem[] {
  if (drafts.length === 0) return [];
  return [
    createHeadingItem('Unfinished edits'),
    ...createRowItems('editorDraft', drafts, (draft, position) => (
      <DraftRow draft={draft} {...position} />
    )),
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
