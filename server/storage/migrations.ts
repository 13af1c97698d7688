import type { Migration } from 'kysely';

/**
 * Run in the order of their names, at every start. Never change one that has been released.
 * SQLite runs them outside a transaction, so each step must be safe to run twice.
 */
export const migrations: Record<string, Migration> = {
  '001-first-release': {
    async up({ schema }) {
      await schema
        .createTable('purchases')
        .ifNotExists()
        .addColumn('transaction_id', 'text', (column) => column.primaryKey().notNull())
        .addColumn('product_id', 'text', (column) => column.notNull())
        .addColumn('purchased_at', 'text', (column) => column.notNull())
        .addColumn('recorded_at', 'text', (column) => column.notNull())
        .addColumn('target_kind', 'text')
        .addColumn('target_id', 'text')
        .execute();
      await schema
        .createIndex('purchases_by_target')
        .ifNotExists()
        .on('purchases')
        .column('target_id')
        .execute();
      await schema
        .createTable('followup_counts')
        .ifNotExists()
        .addColumn('day', 'text', (column) => column.notNull())
        .addColumn('target_kind', 'text', (column) => column.notNull())
        .addColumn('target_id', 'text', (column) => column.notNull())
        .addColumn('used', 'integer', (column) => column.notNull())
        .addPrimaryKeyConstraint('followup_counts_key', ['day', 'target_kind', 'target_id'])
        .execute();
      await schema
        .createTable('holiday_years')
        .ifNotExists()
        .addColumn('region', 'text', (column) => column.notNull())
        .addColumn('year', 'integer', (column) => column.notNull())
        .addColumn('rows_json', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('holiday_years_key', ['region', 'year'])
        .execute();
    },
  },
  '002-reports': {
    async up({ schema }) {
      await schema
        .createTable('report_counts')
        .ifNotExists()
        .addColumn('day', 'text', (column) => column.notNull())
        .addColumn('writer', 'text', (column) => column.notNull())
        .addColumn('aspect', 'text', (column) => column.notNull())
        .addColumn('reason', 'text', (column) => column.notNull())
        .addColumn('reports', 'integer', (column) => column.notNull())
        .addPrimaryKeyConstraint('report_counts_key', ['day', 'writer', 'aspect', 'reason'])
        .execute();
    },
  },
  '003-canned-purchases': {
    async up({ schema, introspection }) {
      const purchases = (await introspection.getTables()).find(({ name }) => name === 'purchases');
      if (purchases?.columns.some(({ name }) => name === 'is_canned')) return;
      await schema.alterTable('purchases').addColumn('is_canned', 'integer').execute();
    },
  },
};
