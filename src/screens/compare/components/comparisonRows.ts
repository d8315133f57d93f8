import { AppError } from '../../../../domain/errors';
import { isStay, type Service } from '../../../../domain/schedule';
import { roundRating } from '../../../../domain/search/card';
import { markBestScores, type ComparedCaregiver } from '../../../../domain/search/comparison';
import type { IconName } from '../../../components/ui/Icon';
import { describeHomeFacts } from '../../../i18n/caregiverProfile';
import { commonText } from '../../../i18n/common';
import { compareText as text } from '../../../i18n/compare';
import { describeError } from '../../../i18n/errors';
import { formatDistance, formatMoneyShort } from '../../../i18n/format';
import { formatShortArea } from '../../../i18n/search';

interface CellContent {
  value: string;
  detail?: string;
  /** Higher is better. Left out where the row has no best value, or this cell has no value. */
  score?: number;
}

export interface ComparisonCell extends CellContent {
  caregiverId: string;
  displayName: string;
  isBest: boolean;
}

export interface ComparisonRow {
  icon: IconName;
  label: string;
  cells: ComparisonCell[];
}

type DescribeCell = (caregiver: ComparedCaregiver) => CellContent;

const describeTotal: DescribeCell = ({ match: { price, error } }) =>
  price
    ? { value: formatMoneyShort(price.totalCents), score: -price.totalCents }
    : { value: text.unavailable, detail: describeError(new AppError(error)) };

const describeRate: DescribeCell = ({ match: { price } }) => {
  if (!price) return { value: text.unavailable };
  const rateCents = price.subtotalCents / price.units;
  const detail = price.lines.length > 1 ? text.forDogs(price.lines.length) : undefined;
  return { value: formatMoneyShort(rateCents), detail, score: -rateCents };
};

const describeDistance: DescribeCell = ({ distanceM, profile }) => ({
  value: formatDistance(distanceM),
  detail: formatShortArea(profile),
  score: -distanceM,
});

const describeRating: DescribeCell = ({ profile: { ratingAvg, ratingCount } }) =>
  ratingCount === 0
    ? { value: text.noReviews }
    : {
        value: text.rating(ratingAvg),
        detail: text.reviewCount(ratingCount),
        score: roundRating(ratingAvg),
      };

const describeReview: DescribeCell = ({ recentReview: review }) =>
  review
    ? {
        value: text.stars(review.stars),
        detail: text.reviewQuote(review.comment, review.authorName),
      }
    : { value: text.noReviews };

const describeDogsAtHome: DescribeCell = ({ profile: { dogsAtHome } }) => ({
  value: dogsAtHome === 0 ? text.noDogs : String(dogsAtHome),
});

const describeHome: DescribeCell = ({ profile: { home } }) => {
  if (!home) return { value: text.noHome };
  const { type, hasChildren, otherPets } = home.facts;
  const details = [
    describeHomeFacts(home.facts).outdoorSpace,
    text.children(hasChildren),
    otherPets,
  ];
  return { value: text.homeTypes[type], detail: details.filter(Boolean).join('\n') };
};

const describeTimeAlone: DescribeCell = ({ profile: { home } }) =>
  home
    ? { value: describeHomeFacts(home.facts).maxHoursAlone, score: -home.facts.maxHoursAlone }
    : { value: text.noHome };

const describeMedication: DescribeCell = ({ profile: { givesMedication } }) => ({
  value: givesMedication ? text.yes : text.no,
  score: Number(givesMedication),
});

const describeCompletedBookings: DescribeCell = ({ profile: { completedBookingCount } }) => ({
  value: String(completedBookingCount),
  score: completedBookingCount,
});

export function buildComparisonRows(
  caregivers: ComparedCaregiver[],
  service: Service,
): ComparisonRow[] {
  function buildRow(icon: IconName, label: string, describeCell: DescribeCell): ComparisonRow {
    const contents = caregivers.map((caregiver) => ({
      ...describeCell(caregiver),
      caregiverId: caregiver.profile.userId,
      displayName: caregiver.profile.displayName,
    }));
    const marks = markBestScores(contents.map(({ score }) => score ?? null));
    const cells = contents.map((content, index) => ({ ...content, isBest: marks[index] === true }));
    return { icon, label, cells };
  }

  const { rows } = text;
  const homeRows = [
    buildRow('home', rows.home, describeHome),
    buildRow('time', rows.timeAlone, describeTimeAlone),
  ];
  return [
    buildRow('wallet', rows.total, describeTotal),
    buildRow('pricetag', rows.rate(commonText.serviceUnits[service]), describeRate),
    buildRow('location', rows.distance, describeDistance),
    buildRow('star', rows.rating, describeRating),
    buildRow('chatbox-ellipses', rows.review, describeReview),
    buildRow('paw', rows.dogsAtHome, describeDogsAtHome),
    ...(isStay(service) ? homeRows : []),
    buildRow('medkit', rows.medication, describeMedication),
    buildRow('ribbon', rows.completedBookings, describeCompletedBookings),
  ];
}
