import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { fetchPage, pageFields } from '../operations/pagination';
import { searchSchema } from '../operations/schemas';
import { formatPhoneNumber } from '../values/phone-number';
import { buildContainsCondition, splitSearchWords } from '../values/search-text';

export const listCustomers = defineQuery({
  permission: 'member',
  input: object({ search: searchSchema, ...pageFields }).exact(),

  runQuery(context, { search = '', ...pageRequest }) {
    const words = splitSearchWords(formatPhoneNumber(search));
    const query = context.database
      .selectFrom('customer')
      .select(['id', 'version', 'fullName', 'phone', 'createdAt'])
      .where('storeId', '=', context.storeId)
      .where('deletedAt', 'is', null)
      .where('searchText', '<>', '')
      .where((builder) =>
        builder.and(words.map((word) => buildContainsCondition('searchText', word))),
      );
    return fetchPage(query, { table: 'customer', timestampColumn: 'createdAt' }, pageRequest);
  },
});
