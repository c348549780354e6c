import {
  calculateBalanceKurus,
  getBusinessDate,
  getDeviceName,
  html,
  type Html,
  type HtmlValue,
  type QueryOutput,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { joinDetails, type Formatter } from '../i18n';
import { renderSignatures, renderTable } from './blocks';
import {
  BLANK_LINE,
  formatAbsoluteTime,
  getConditionFields,
  getContactFields,
  getIdentityFields,
  getStoreFields,
  renderColumns,
  renderFields,
  renderFieldTable,
  renderPaperworkPage,
  type Customer,
  type Field,
  type PaperworkContext,
} from './paperwork-blocks';

/** The buyer receives this document, so the template has no access to the margin or the note. */
type Sale = Omit<QueryOutput<'transactions.get'>, 'marginKurus' | 'note'>;

interface Item {
  name: string;
  quantity: number;
  amount: HtmlValue;
}

function listItems(
  { device, priceKurus, accessories, tradeIn }: Sale,
  { formatMoney }: Formatter,
): Item[] {
  const items: Item[] = [
    { name: getDeviceName(device), quantity: 1, amount: formatMoney(priceKurus ?? 0) },
    ...accessories.map(({ name, quantity, unitPriceKurus }) => ({
      name,
      quantity,
      amount: unitPriceKurus === null ? t('sales.gift') : formatMoney(quantity * unitPriceKurus),
    })),
  ];
  if (tradeIn) {
    items.push({
      name: joinDetails(t('sales.tradeIn'), tradeIn.modelText),
      quantity: 1,
      amount: tradeIn.priceKurus === null ? BLANK_LINE : formatMoney(-tradeIn.priceKurus),
    });
  }
  return items;
}

function getBalanceField(
  { priceKurus, accessories, tradeIn }: Sale,
  { formatMoney }: Formatter,
): Field {
  if (tradeIn?.priceKurus === null) {
    return [t('paperwork.sale.total'), BLANK_LINE];
  }
  const balanceKurus = calculateBalanceKurus({
    priceKurus: priceKurus ?? 0,
    accessories,
    tradeInKurus: tradeIn?.priceKurus ?? 0,
  });
  const label = t(balanceKurus < 0 ? 'sales.paidToCustomer' : 'paperwork.sale.total');
  return [label, formatMoney(Math.abs(balanceKurus))];
}

function listPaymentFields(
  { payments, receivable }: Sale,
  { formatMoney, formatDate }: Formatter,
): Field[] {
  const fields = payments.map(({ paymentMethod, amountKurus }): Field => [
    joinDetails(t('paperwork.sale.paid'), t(`cash.methods.${paymentMethod}`)),
    formatMoney(amountKurus),
  ]);
  if (receivable) {
    const { dueDate, amountKurus } = receivable;
    const dueText = dueDate && t('receivables.due', { date: formatDate(dueDate) });
    fields.push([joinDetails(t('receivables.title'), dueText), formatMoney(amountKurus)]);
  }
  return fields;
}

function renderAmounts(sale: Sale, formatter: Formatter): Html {
  const itemTable = renderTable<Item>(
    [
      { title: t('paperwork.sale.item'), getValue: (item) => item.name },
      {
        title: t('paperwork.sale.quantity'),
        widthPercent: 8,
        isNumeric: true,
        getValue: (item) => item.quantity,
      },
      {
        title: t('cash.amount'),
        widthPercent: 28,
        isNumeric: true,
        getValue: (item) => item.amount,
      },
    ],
    listItems(sale, formatter),
  );
  const totalRows = [getBalanceField(sale, formatter), ...listPaymentFields(sale, formatter)].map(
    ([label, amount]) =>
      html`<tr>
        <td>${label}</td>
        <td class="end">${amount}</td>
      </tr>`,
  );
  return html`
    <h2>${t('paperwork.sale.items')}</h2>
    ${itemTable}
    <table class="totals">
      ${totalRows}
    </table>
  `;
}

function formatWarranty(
  { device: { warrantyEnd }, createdAt }: Sale,
  formatter: Formatter,
): string {
  return warrantyEnd !== null && warrantyEnd >= getBusinessDate(createdAt)
    ? t('paperwork.sale.warrantyUntil', { date: formatter.formatDate(warrantyEnd, 'D MMMM YYYY') })
    : t('paperwork.sale.noWarranty');
}

export function renderSaleSummary(
  context: PaperworkContext,
  { sale, buyer }: { sale: Sale; buyer: Customer | null },
): string {
  const { store, formatter } = context;
  const isCurrentCycle = sale.device.purchaseId === sale.purchaseId;

  const deviceFields = renderFields(t('devices.device'), getIdentityFields(sale.device, formatter));
  const warranty = html`<section>
    <h2>${t('paperwork.sale.warrantyAndCondition')}</h2>
    <div class="box">
      <strong>${isCurrentCycle ? formatWarranty(sale, formatter) : BLANK_LINE}</strong>
    </div>
    <p class="muted">${t('paperwork.sale.statutoryRights')}</p>
    ${isCurrentCycle && renderFieldTable(getConditionFields(sale.device))}
  </section>`;

  return renderPaperworkPage(context, {
    title: t('paperwork.titles.saleSummary'),
    subtitle: formatAbsoluteTime(sale.createdAt, formatter),
    body: [
      sale.isReturned && html`<p class="box"><strong>${t('sales.returnedNotice')}</strong></p>`,
      renderColumns(
        renderFields(t('customers.parties.seller'), getStoreFields(store)),
        renderFields(t('customers.parties.buyer'), getContactFields(buyer)),
      ),
      renderColumns(deviceFields, warranty),
      renderAmounts(sale, formatter),
      renderSignatures([
        t('paperwork.storeSignature', { party: t('customers.parties.seller') }),
        t('paperwork.signature', { party: t('customers.parties.buyer') }),
      ]),
    ],
  });
}
