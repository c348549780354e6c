import {
  html,
  isTradeIn,
  type Html,
  type QueryOutput,
  type SmsConfirmation,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { joinDetails } from '../i18n';
import { renderSignatures } from './blocks';
import {
  BLANK_LINE,
  formatAbsoluteTime,
  formatRegistryResult,
  formatSmsResult,
  getConditionFields,
  getContactFields,
  getIdentityFields,
  getStoreFields,
  renderColumns,
  renderFields,
  renderPaperworkPage,
  type Customer,
  type PaperworkContext,
} from './paperwork-blocks';

interface PurchaseAgreement {
  purchase: QueryOutput<'transactions.get'>;
  seller: Customer | null;
  confirmation: SmsConfirmation | null;
}

function formatPayment(purchase: PurchaseAgreement['purchase']): string | null {
  const method = purchase.paymentMethod && t(`cash.methods.${purchase.paymentMethod}`);
  if (!isTradeIn(purchase)) {
    return method;
  }
  return joinDetails(
    t('paperwork.agreement.tradeInPayment'),
    method && t('paperwork.agreement.tradeInPayout', { method }),
  );
}

function renderDeclaration(): Html {
  const declarations = t('paperwork.agreement.declarations', { returnObjects: true });
  return html`
    <h2>${t('paperwork.agreement.declarationTitle')}</h2>
    <ol>
      ${declarations.map((declaration) => html`<li>${declaration}</li>`)}
    </ol>
    <p class="muted">${t('paperwork.agreement.privacy')}</p>
  `;
}

export function renderPurchaseAgreement(
  context: PaperworkContext,
  { purchase, seller, confirmation }: PurchaseAgreement,
): string {
  const { store, formatter } = context;
  const { device, priceKurus } = purchase;
  const isCurrentCycle = device.purchaseId === purchase.id;

  const sellerFields = renderFields(t('customers.parties.seller'), [
    ...getContactFields(seller),
    [t('customers.shortNationalId'), seller?.nationalId ?? BLANK_LINE],
  ]);
  const deviceFields = renderFields(t('devices.device'), [
    ...getIdentityFields(device, formatter),
    ...(isCurrentCycle ? getConditionFields(device) : []),
  ]);
  const termFields = renderFields(t('paperwork.agreement.terms'), [
    [
      t('purchases.price'),
      priceKurus === null
        ? BLANK_LINE
        : html`<strong>${formatter.formatMoney(priceKurus)}</strong>`,
    ],
    [t('cash.paymentMethod'), formatPayment(purchase)],
    [
      t('registry.title'),
      isCurrentCycle ? formatRegistryResult(device, formatter) : t('paperwork.notOnRecord'),
    ],
    [t('sms.title'), formatSmsResult(confirmation, formatter)],
  ]);

  return renderPaperworkPage(context, {
    title: t(`paperwork.titles.${isTradeIn(purchase) ? 'tradeInAgreement' : 'purchaseAgreement'}`),
    subtitle: formatAbsoluteTime(purchase.createdAt, formatter),
    body: [
      renderColumns(
        sellerFields,
        renderFields(t('customers.parties.buyer'), getStoreFields(store)),
      ),
      renderColumns(deviceFields, termFields),
      renderDeclaration(),
      renderSignatures([
        t('paperwork.signature', { party: t('customers.parties.seller') }),
        t('paperwork.storeSignature', { party: t('customers.parties.buyer') }),
      ]),
    ],
  });
}
