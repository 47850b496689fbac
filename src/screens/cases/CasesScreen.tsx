import { CaseRow } from '../../components/cases/CaseRow';
import { PagedList, Placeholder, Screen } from '../../components/common';
import { useCases } from '../../hooks/useCases';

export const CasesScreen = () => (
  <Screen isHelp title="Your cases" scrolls={false}>
    <PagedList
      reading={useCases()}
      what="your cases"
      renderItem={shown => <CaseRow shown={shown} />}
      empty={
        <Placeholder
          icon="flag"
          title="No cases"
          text="If something goes wrong, you can report it or complain from Help."
        />
      }
    />
  </Screen>
);
