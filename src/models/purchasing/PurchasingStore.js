import { getEnv, types } from 'mobx-state-tree';

import * as notesApi from '../../services/api/deliveryNotes';
import * as invoicesApi from '../../services/api/invoices';
import * as suppliersApi from '../../services/api/suppliers';
import { definePagedQuery, defineQuery } from '../core/queries';

// Each of these records shows figures or a status that the others change.
const TOPICS = ['supplier', 'deliveryNote', 'invoice', 'payment'];

export const PurchasingStore = types
  .model('PurchasingStore', {
    suppliers: definePagedQuery(suppliersApi.listSuppliers, TOPICS),
    activeSuppliers: defineQuery(suppliersApi.listActiveSuppliers, TOPICS),
    supplier: defineQuery(suppliersApi.getSupplier, TOPICS),
    notes: definePagedQuery(notesApi.listDeliveryNotes, TOPICS),
    uninvoicedNotes: defineQuery(notesApi.listUninvoicedNotes, TOPICS),
    note: defineQuery(notesApi.getDeliveryNote, [...TOPICS, 'item']),
    lastCosts: defineQuery(notesApi.listLastCosts, TOPICS),
    invoices: definePagedQuery(invoicesApi.listInvoices, TOPICS),
    invoicesSummary: defineQuery(invoicesApi.getInvoicesSummary, TOPICS),
    invoice: defineQuery(invoicesApi.getInvoice, TOPICS),
  })
  .actions(self => {
    const { http } = getEnv(self);

    return {
      createSupplier: body => suppliersApi.createSupplier(http, body),
      updateSupplier: (supplierId, body) =>
        suppliersApi.updateSupplier(http, supplierId, body),
      createNote: body => notesApi.createDeliveryNote(http, body),
      async updateNote(noteId, { isReceived, ...body }) {
        const note = await notesApi.updateDeliveryNote(http, noteId, body);
        return isReceived ? self.receiveNote(noteId) : note;
      },
      receiveNote: noteId => notesApi.receiveDeliveryNote(http, noteId),
      cancelNote: (noteId, body) =>
        notesApi.cancelDeliveryNote(http, noteId, body),
      createInvoice: body => invoicesApi.createInvoice(http, body),
      updateInvoice: (invoiceId, body) =>
        invoicesApi.updateInvoice(http, invoiceId, body),
      cancelInvoice: (invoiceId, body) =>
        invoicesApi.cancelInvoice(http, invoiceId, body),
    };
  });
