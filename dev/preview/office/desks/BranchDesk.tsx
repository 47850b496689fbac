import groupBy from 'lodash-es/groupBy';
import type { Closure } from '../../../../domain/branches/model';
import { formatClosure } from '../../../../domain/branches/wording';
import type { Nation } from '../../../../domain/calendar/holidays';
import { countOf } from '../../../../domain/text/words';
import { utf8Text } from '../../../utf8Text';
import { ActionForm, type Entered } from '../ActionForm';
import { Input, Select } from '../inputs';
import { asAgent, useAgentRead } from '../server';
import { CounterForm } from './CounterForm';

async function publish({ data }: Entered) {
  const file = utf8Text(await new Response(data.get('file')).arrayBuffer());
  const { published, skipped } = await asAgent('publishBranches', { file });
  const reasons = Object.entries(groupBy(skipped, 'reason')).map(
    ([reason, entries]) => `${reason}: ${entries.map(({ id }) => id).join(', ')}.`,
  );
  const counts = `Published ${countOf(published, 'branch', 'branches')} and skipped ${skipped.length}.`;
  return [counts, ...reasons].join(' ');
}

const close = ({ text }: Entered, to: string | null) =>
  asAgent('closeBranch', {
    branchId: text('branchId'),
    from: text('from'),
    to,
    reason: text('reason'),
  });

const NATIONS = {
  '': 'Everywhere',
  scotland: 'Scotland',
  northernIreland: 'Northern Ireland',
  isleOfMan: 'Isle of Man',
  jersey: 'Jersey',
  guernsey: 'Guernsey',
};

const holidayIn = ({ text }: Entered) => ({
  date: text('date'),
  nation: (text('nation') || undefined) as Nation | undefined,
});

function Closures({ closures, names }: { closures: Closure[]; names: Record<string, string> }) {
  const labels = closures.map(
    closure => `${names[closure.branchId] ?? closure.branchId}: ${formatClosure(closure)}`,
  );

  async function cancel({ text }: Entered) {
    const closure = closures[Number(text('closure'))];
    if (!closure) return 'There is no closure to cancel.';
    const { reason, ...days } = closure;
    return asAgent('cancelBranchClosure', days);
  }

  return (
    <ActionForm title="Closures" actions={{ 'Cancel the closure': cancel }}>
      <Select label="Closure" name="closure" options={Object.fromEntries(labels.entries())} />
    </ActionForm>
  );
}

export function BranchDesk() {
  const { data } = useAgentRead('listBranches', {});
  const branches = data?.branches ?? [];
  const names = Object.fromEntries(branches.map(({ id, name }) => [id, name]));
  return (
    <>
      <ActionForm title="Branch directory" actions={{ Publish: publish }}>
        <p>{countOf(branches.length, 'branch is', 'branches are')} listed now.</p>
        <Input label="Open Banking file" name="file" type="file" accept=".json" required />
      </ActionForm>
      <CounterForm branchNames={names} />
      <ActionForm
        title="Close a branch"
        actions={{
          'Close on these days': entered =>
            close(entered, entered.text('to') || entered.text('from')),
          'Close for good': entered => close(entered, null),
        }}
      >
        <Select label="Branch" name="branchId" options={names} />
        <Input label="First day shut" name="from" type="date" required />
        <Input label="Last day shut" name="to" type="date" />
        <Input label="Reason, for customers" name="reason" required />
      </ActionForm>
      <Closures closures={data?.calendar?.closures ?? []} names={names} />
      <ActionForm
        title="One-off holiday"
        actions={{
          'Add the holiday': entered =>
            asAgent('addHoliday', { ...holidayIn(entered), name: entered.text('name') }),
          'Remove it': entered => asAgent('removeHoliday', holidayIn(entered)),
        }}
      >
        <Input label="Holiday date" name="date" type="date" required />
        <Input label="Holiday name" name="name" />
        <Select label="Kept in" name="nation" options={NATIONS} />
      </ActionForm>
    </>
  );
}
