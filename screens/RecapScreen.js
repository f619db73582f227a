import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import ChipGroup from '../components/common/ChipGroup';
import EmptyState from '../components/common/EmptyState';
import Figure from '../components/common/Figure';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import ParkBar from '../components/payback/ParkBar';
import PaybackRing from '../components/payback/PaybackRing';
import YearGrid from '../components/payback/YearGrid';
import { usePassLedger } from '../hooks/usePassLedger';
import { isHousehold } from '../services/passes/holderService';
import { formatPassTitle } from '../services/passes/passPresenter';
import { formatTerm } from '../services/passes/termService';
import {
  buildYearGrid,
  formatReturn,
  listParkBars,
  listRecapHighlights,
} from '../services/payback/recapPresenter';
import {
  computeRecap,
  listHouseholdYearTerms,
} from '../services/payback/recapService';
import { colors, layout, spacing } from '../theme';
import { formatDateRange } from '../utils/dateFormats';
import { formatCount, joinDetails } from '../utils/text';

const GRID_ROW_HEIGHT = 13;

const RecapScreen = ({ navigation, route }) => {
  const { passId } = route.params;
  const { context, pass } = usePassLedger(passId);
  const [isHouseholdYear, setIsHouseholdYear] = useState(false);
  const householdTerms = listHouseholdYearTerms(context, pass);
  const recap = computeRecap(
    context,
    isHouseholdYear ? householdTerms : [pass],
  );
  const { catalog } = context;
  const grid = buildYearGrid(catalog, recap);
  const highlights = listRecapHighlights(catalog, recap);
  const dayCount = recap.days.length;

  const footer = (
    <PillButton
      label="Share card"
      icon="share-outline"
      onPress={() =>
        navigation.navigate('ShareCard', {
          kind: 'recap',
          passId,
          isHouseholdYear,
        })
      }
    />
  );

  return (
    <ScreenFrame
      title="Recap"
      onBack={navigation.goBack}
      footer={dayCount > 0 && footer}
    >
      <ScrollBody>
        {householdTerms.length > 1 && (
          <ChipGroup
            label="Whose recap"
            options={[
              { value: false, label: 'This pass' },
              {
                value: true,
                label: isHousehold(context) ? 'Household' : 'All passes',
              },
            ]}
            value={isHouseholdYear}
            onChange={setIsHouseholdYear}
          />
        )}
        <Card color={colors.greenPanel}>
          <View>
            <AppText variant="heading">
              {isHouseholdYear
                ? `${householdTerms.length} passes together`
                : formatPassTitle(context, pass)}
            </AppText>
            <AppText variant="caption">
              {joinDetails([
                formatDateRange(recap.startDate, recap.endDate),
                recap.isRunning && 'so far',
              ])}
            </AppText>
          </View>
          <View style={[layout.wrap, styles.figures]}>
            <PaybackRing
              recoveredCents={recap.recoveredCents}
              priceCents={recap.priceCents}
              percent={recap.percent}
            />
            <View style={layout.stack}>
              <Figure
                variant="hero"
                label={`${recap.isSeason ? 'Night' : 'Park day'}${dayCount === 1 ? '' : 's'}`}
                value={dayCount}
              />
              <Figure
                variant="hero"
                label={recap.percent >= 100 ? 'The price' : 'Paid back'}
                value={formatReturn(recap.percent)}
              />
            </View>
          </View>
        </Card>
        {dayCount === 0 ? (
          <EmptyState
            icon="sparkles-outline"
            title="No park days yet"
            message="Log a visit and your year starts to fill in here."
          />
        ) : (
          <>
            <Card>
              <YearGrid
                months={grid}
                height={grid.length * GRID_ROW_HEIGHT}
                label={`A calendar with ${formatCount(dayCount, 'park day')} marked`}
              />
            </Card>
            <Card>
              {listParkBars(catalog, recap).map(bar => (
                <ParkBar key={bar.parkId} bar={bar} />
              ))}
            </Card>
          </>
        )}
        {highlights.length > 0 && (
          <ListCard>
            {highlights.map(row => (
              <ListRow key={row.title} {...row} />
            ))}
          </ListCard>
        )}
        {isHouseholdYear && (
          <>
            <SectionTitle title="Terms counted" />
            <ListCard>
              {householdTerms.map(term => (
                <ListRow
                  key={term.id}
                  title={formatPassTitle(context, term)}
                  detail={formatTerm(term)}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  figures: { gap: spacing.wide },
});

export default RecapScreen;
