import { Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { CostList } from './components/CostList';

/** A project's approved claims. */
export function ProjectCostsScreen({ route }: ScreenProps<'ProjectCosts'>) {
  return (
    <Screen title="Project costs" isScrollable={false}>
      <CostList type="project" id={route.params.id} />
    </Screen>
  );
}
