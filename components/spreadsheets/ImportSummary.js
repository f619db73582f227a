import { colors, statusColors } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FigureRow from '../common/FigureRow';
import LoadingState from '../common/LoadingState';
import Notice from '../common/Notice';

/** `summary` comes from summarizePreview. Until there is one, the card shows the `percent` read. */
const ImportSummary = ({ fileName, summary, percent, failure }) => (
  <Card color={colors.greenPanel}>
    <AppText variant="cardTitle" numberOfLines={2}>
      {fileName || 'Your spreadsheet'}
    </AppText>
    {failure && <Notice tone="error" message={failure.message} />}
    {!failure && !summary && (
      <LoadingState message={`Reading rows… ${percent}%`} />
    )}
    {!failure && summary && (
      <>
        {summary.figures && <FigureRow figures={summary.figures} />}
        {summary.caption ? (
          <AppText color={statusColors.warning.onDark}>
            {summary.caption}
          </AppText>
        ) : null}
      </>
    )}
  </Card>
);

export default ImportSummary;
