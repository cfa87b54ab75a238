import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

import { convertToTimeZone, isDay, parseDay } from './dates';
import { getSign } from './money';

const LOCALES = {
  en: {
    dateLocale: enGB,
    longDatePattern: 'EEEE d MMMM',
    decimalSeparator: '.',
    percentSign: '%',
  },
  es: {
    dateLocale: es,
    longDatePattern: "EEEE d 'de' MMMM",
    decimalSeparator: ',',
    percentSign: '\u00a0%',
  },
};

/** Returns the functions that turn amounts, quantities, days and instants into display text. */
export function createFormatter({ language, currency, timeZone }) {
  const { dateLocale, longDatePattern, decimalSeparator, percentSign } =
    LOCALES[language];

  function createNumberFormatter(
    minimumFractionDigits,
    maximumFractionDigits,
    options,
  ) {
    const numberFormat = new Intl.NumberFormat(language, {
      minimumFractionDigits,
      maximumFractionDigits,
      ...options,
    });
    return value =>
      `${getSign(value) < 0 ? '−' : ''}${numberFormat.format(Math.abs(value))}`;
  }

  const formatMoney = createNumberFormatter(2, 2, {
    style: 'currency',
    currency,
  });
  const formatWeight = createNumberFormatter(3, 3);
  const formatNumber = createNumberFormatter(0, 3);

  function formatQuantity(quantity, unit) {
    return unit === 'kg'
      ? `${formatWeight(quantity)}\u00a0kg`
      : formatNumber(quantity);
  }

  function formatPattern(dayOrInstant, pattern) {
    const date = isDay(dayOrInstant)
      ? parseDay(dayOrInstant)
      : convertToTimeZone(dayOrInstant, timeZone);
    return format(date, pattern, { locale: dateLocale });
  }

  function isCurrent(value, pattern) {
    return formatPattern(value, pattern) === formatPattern(Date.now(), pattern);
  }

  const formatLongDate = value =>
    capitalizeText(formatPattern(value, longDatePattern));

  return {
    currencySymbol: formatMoney(0)
      .replace(/0[.,]00/, '')
      .trim(),
    formatMoney,
    formatSignedMoney: amount => `${getPlusSign(amount)}${formatMoney(amount)}`,
    formatWholeMoney: createNumberFormatter(0, 0, {
      style: 'currency',
      currency,
    }),
    formatWeight,
    formatNumber,
    formatQuantity,
    formatPercent: percent => `${formatNumber(percent)}${percentSign}`,
    /** Formats a decimal string as the initial text of a number field. */
    formatDecimalInput: value => value.replace('.', decimalSeparator),
    formatPattern,
    formatTime: instant => formatPattern(instant, 'HH:mm'),
    formatShortDate: value => formatPattern(value, 'd MMM'),
    formatDate: value => formatPattern(value, 'd MMM yyyy'),
    formatLongDate,
    /** A long date, with the year unless it is the current one. */
    formatDayHeading: value =>
      isCurrent(value, 'yyyy')
        ? formatLongDate(value)
        : capitalizeText(formatPattern(value, 'EEEE d MMM yyyy')),
    /** A time, with the date unless it is today. */
    formatRecentTime: instant =>
      formatPattern(
        instant,
        isCurrent(instant, 'yyyy-MM-dd') ? 'HH:mm' : 'd MMM, HH:mm',
      ),
    formatDateTime: instant => formatPattern(instant, 'd MMM yyyy, HH:mm'),
  };
}

function getPlusSign(value) {
  return getSign(value) > 0 ? '+' : '';
}

function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}
