import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { extractDigits, includesAllTerms, splitSearchTerms } from '@wrenchbook/domain/values/text.js';
import { filterByQuery, getSearchText } from '../search.js';

const PHONE_QUERY = /^[\d\s()+./-]+$/;
// A country code or trunk prefix may be typed without being stored, so a whole number is matched by its last digits.
const SIGNIFICANT_DIGIT_COUNT = 9;

/** Returns `[{ customer, searchText }]`. A customer is also found through its contacts and branches. */
export function buildCustomerSearchIndex(customers, contacts, branches) {
  const groupTexts = (entity, rows) => {
    const rowsByCustomer = groupBy(rows, (row) => row.customerId);
    return (customerId) => (rowsByCustomer.get(customerId) ?? []).map((row) => getSearchText(entity, row));
  };
  const listContactTexts = groupTexts('contact', contacts);
  const listBranchTexts = groupTexts('branch', branches);

  return customers.map((customer) => {
    const texts = [
      getSearchText('customer', customer),
      ...listContactTexts(customer.id),
      ...listBranchTexts(customer.id),
    ];
    return { customer, searchText: texts.join(' ') };
  });
}

/** Returns the customers that have every word of `query`, or its digits when it is a phone number in any spelling. */
export function searchCustomers(searchIndex, query) {
  const digits = PHONE_QUERY.test(query) ? extractDigits(query).slice(-SIGNIFICANT_DIGIT_COUNT) : '';
  const terms = splitSearchTerms(query);
  const matches = digits
    ? searchIndex.filter(({ searchText }) => searchText.includes(digits) || includesAllTerms(searchText, terms))
    : filterByQuery(searchIndex, query);
  return matches.map(({ customer }) => customer);
}
