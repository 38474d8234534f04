import { formatProgressCsv } from '@sureline/core/classroom';
import { getLocalDate } from '@sureline/core/streak';
import { useState } from 'react';
import { CommonFaultCard, ProgressGrid } from '../../../components/classroom';
import { AppButton, Section, showErrorToast } from '../../../components/ui';
import { shareFile } from '../../../platform/shareFile';
import { ProgressLoader } from './ProgressLoader';

const COLUMN_PAGE_SIZE = 12;

function exportProgress(className, progress) {
  const fileName = `${`${className} progress ${getLocalDate()}`.match(/\w+/g).join('-')}.csv`;
  return shareFile({ fileName, mimeType: 'text/csv', content: formatProgressCsv(progress) }).catch(
    (error) => showErrorToast("We couldn't export that", error),
  );
}

export function ProgressTab({ schoolClass: { id, name } }) {
  const [columnLimit, setColumnLimit] = useState(COLUMN_PAGE_SIZE);

  function renderGrid(progress) {
    const { assignments, rows, commonFault } = progress;
    const header = (
      <>
        {commonFault && <CommonFaultCard classId={id} commonFault={commonFault} />}
        <Section
          title="Best scores"
          action={
            <AppButton
              title="Export CSV"
              icon="download-outline"
              variant="outline"
              size="small"
              onPress={() => exportProgress(name, progress)}
            />
          }
        />
      </>
    );
    const footer = assignments.length > columnLimit && (
      <AppButton
        title="Show older assignments"
        variant="text"
        onPress={() => setColumnLimit(columnLimit + COLUMN_PAGE_SIZE)}
      />
    );
    return (
      <ProgressGrid
        assignments={assignments.slice(0, columnLimit)}
        rows={rows}
        header={header}
        footer={footer}
      />
    );
  }

  return <ProgressLoader classId={id}>{renderGrid}</ProgressLoader>;
}
