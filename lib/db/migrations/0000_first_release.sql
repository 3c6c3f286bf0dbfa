CREATE TABLE `applicants` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`property_id` text NOT NULL,
	`tenant_id` text,
	`full_name` text NOT NULL,
	`phone` text,
	`email` text,
	`monthly_income` integer,
	`id_seen` integer DEFAULT false NOT NULL,
	`income_verified` integer DEFAULT false NOT NULL,
	`references_checked` integer DEFAULT false NOT NULL,
	`landlord_contacted` integer DEFAULT false NOT NULL,
	`score` integer,
	`decision` text NOT NULL,
	`notes` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tenant_id`) REFERENCES `tenants`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "full_name_valid" CHECK(length("applicants"."full_name") between 1 and 80),
	CONSTRAINT "monthly_income_valid" CHECK("applicants"."monthly_income" = cast("applicants"."monthly_income" as integer) and "applicants"."monthly_income" >= 0),
	CONSTRAINT "score_valid" CHECK("applicants"."score" between 0 and 100),
	CONSTRAINT "decision_valid" CHECK("applicants"."decision" in ('pending', 'approved', 'declined'))
);
--> statement-breakpoint
CREATE INDEX `applicants_by_property` ON `applicants` (`property_id`);--> statement-breakpoint
CREATE INDEX `applicants_by_tenant` ON `applicants` (`tenant_id`);--> statement-breakpoint
CREATE TABLE `communication_notes` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`tenant_id` text NOT NULL,
	`date` text NOT NULL,
	`channel` text NOT NULL,
	`summary` text NOT NULL,
	FOREIGN KEY (`tenant_id`) REFERENCES `tenants`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "date_valid" CHECK("communication_notes"."date" is strftime('%Y-%m-%dT%H:%M:%S', "communication_notes"."date")),
	CONSTRAINT "channel_valid" CHECK("communication_notes"."channel" in ('call', 'text', 'email', 'inPerson', 'letter'))
);
--> statement-breakpoint
CREATE INDEX `communication_notes_by_tenant` ON `communication_notes` (`tenant_id`,`date`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`property_id` text,
	`tenant_id` text,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`file_uri` text NOT NULL,
	`mime_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`added_at` text NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tenant_id`) REFERENCES `tenants`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "title_valid" CHECK(length("documents"."title") between 1 and 80),
	CONSTRAINT "type_valid" CHECK("documents"."type" in ('lease', 'receipt', 'id', 'insurance', 'other'))
);
--> statement-breakpoint
CREATE INDEX `documents_by_time` ON `documents` (`added_at`);--> statement-breakpoint
CREATE INDEX `documents_by_property` ON `documents` (`property_id`,`added_at`);--> statement-breakpoint
CREATE INDEX `documents_by_tenant` ON `documents` (`tenant_id`);--> statement-breakpoint
CREATE INDEX `documents_by_type` ON `documents` (`type`,`added_at`);--> statement-breakpoint
CREATE TABLE `expense_repeats` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`property_id` text,
	`category` text NOT NULL,
	`amount` integer NOT NULL,
	`vendor` text,
	`note` text,
	`frequency` text NOT NULL,
	`first_on` text NOT NULL,
	`next_on` text NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "category_valid" CHECK("expense_repeats"."category" in ('repairs', 'insurance', 'tax', 'mortgageInterest', 'utilities', 'management', 'supplies', 'other')),
	CONSTRAINT "amount_valid" CHECK("expense_repeats"."amount" = cast("expense_repeats"."amount" as integer) and "expense_repeats"."amount" > 0),
	CONSTRAINT "frequency_valid" CHECK("expense_repeats"."frequency" in ('monthly', 'yearly')),
	CONSTRAINT "first_on_valid" CHECK("expense_repeats"."first_on" is date("expense_repeats"."first_on")),
	CONSTRAINT "next_on_valid" CHECK("expense_repeats"."next_on" is date("expense_repeats"."next_on"))
);
--> statement-breakpoint
CREATE INDEX `expense_repeats_by_property` ON `expense_repeats` (`property_id`);--> statement-breakpoint
CREATE INDEX `expense_repeats_by_day` ON `expense_repeats` (`next_on`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`property_id` text,
	`category` text NOT NULL,
	`amount` integer NOT NULL,
	`vendor` text,
	`note` text,
	`date` text NOT NULL,
	`document_id` text,
	`repeat_id` text,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`repeat_id`) REFERENCES `expense_repeats`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "category_valid" CHECK("expenses"."category" in ('repairs', 'insurance', 'tax', 'mortgageInterest', 'utilities', 'management', 'supplies', 'other')),
	CONSTRAINT "amount_valid" CHECK("expenses"."amount" = cast("expenses"."amount" as integer) and "expenses"."amount" > 0),
	CONSTRAINT "date_valid" CHECK("expenses"."date" is date("expenses"."date"))
);
--> statement-breakpoint
CREATE INDEX `expenses_by_day` ON `expenses` (`date`,`property_id`,`category`,`amount`);--> statement-breakpoint
CREATE INDEX `expenses_by_property` ON `expenses` (`property_id`,`date`,`amount`);--> statement-breakpoint
CREATE INDEX `expenses_by_document` ON `expenses` (`document_id`);--> statement-breakpoint
CREATE INDEX `expenses_by_repeat` ON `expenses` (`repeat_id`);--> statement-breakpoint
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`property_id` text NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`score` integer,
	`notes` text,
	`photo_uris` text NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "date_valid" CHECK("inspections"."date" is date("inspections"."date")),
	CONSTRAINT "type_valid" CHECK("inspections"."type" in ('moveIn', 'moveOut', 'routine')),
	CONSTRAINT "status_valid" CHECK("inspections"."status" in ('scheduled', 'inProgress', 'completed')),
	CONSTRAINT "score_valid" CHECK("inspections"."score" between 0 and 100),
	CONSTRAINT "photo_uris_valid" CHECK(json_type("inspections"."photo_uris") = 'array')
);
--> statement-breakpoint
CREATE INDEX `inspections_by_day` ON `inspections` (`date`);--> statement-breakpoint
CREATE INDEX `inspections_by_property` ON `inspections` (`property_id`,`date`);--> statement-breakpoint
CREATE TABLE `maintenance_requests` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`property_id` text NOT NULL,
	`tenant_id` text,
	`title` text NOT NULL,
	`description` text,
	`priority` text NOT NULL,
	`status` text NOT NULL,
	`cost` integer,
	`opened_on` text NOT NULL,
	`closed_on` text,
	`expense_id` text,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tenant_id`) REFERENCES `tenants`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "title_valid" CHECK(length("maintenance_requests"."title") between 1 and 80),
	CONSTRAINT "priority_valid" CHECK("maintenance_requests"."priority" in ('low', 'normal', 'urgent')),
	CONSTRAINT "status_valid" CHECK("maintenance_requests"."status" in ('open', 'inProgress', 'waiting', 'done')),
	CONSTRAINT "cost_valid" CHECK("maintenance_requests"."cost" = cast("maintenance_requests"."cost" as integer) and "maintenance_requests"."cost" >= 0),
	CONSTRAINT "opened_on_valid" CHECK("maintenance_requests"."opened_on" is date("maintenance_requests"."opened_on")),
	CONSTRAINT "closed_on_valid" CHECK("maintenance_requests"."closed_on" is date("maintenance_requests"."closed_on"))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `maintenance_requests_expense_id_unique` ON `maintenance_requests` (`expense_id`);--> statement-breakpoint
CREATE INDEX `maintenance_by_status` ON `maintenance_requests` (`status`,`opened_on`);--> statement-breakpoint
CREATE INDEX `maintenance_by_property` ON `maintenance_requests` (`property_id`);--> statement-breakpoint
CREATE INDEX `maintenance_by_tenant` ON `maintenance_requests` (`tenant_id`);--> statement-breakpoint
CREATE TABLE `instalments` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`payment_id` text NOT NULL,
	`property_id` text NOT NULL,
	`amount` integer NOT NULL,
	`paid_on` text NOT NULL,
	`method` text NOT NULL,
	`note` text,
	FOREIGN KEY (`payment_id`) REFERENCES `payments`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "amount_valid" CHECK("instalments"."amount" = cast("instalments"."amount" as integer) and "instalments"."amount" <> 0),
	CONSTRAINT "paid_on_valid" CHECK("instalments"."paid_on" is date("instalments"."paid_on")),
	CONSTRAINT "method_valid" CHECK("instalments"."method" in ('cash', 'transfer', 'cheque', 'card', 'other'))
);
--> statement-breakpoint
CREATE INDEX `instalments_by_payment` ON `instalments` (`payment_id`,`amount`);--> statement-breakpoint
CREATE INDEX `instalments_by_day` ON `instalments` (`paid_on`,`property_id`,`amount`);--> statement-breakpoint
CREATE INDEX `instalments_by_property` ON `instalments` (`property_id`,`paid_on`,`amount`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`tenant_id` text NOT NULL,
	`property_id` text NOT NULL,
	`period_month` text NOT NULL,
	`amount_due` integer NOT NULL,
	`amount_paid` integer DEFAULT 0 NOT NULL,
	`cancelled_due` integer,
	`note` text,
	FOREIGN KEY (`tenant_id`) REFERENCES `tenants`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "period_month_valid" CHECK("payments"."period_month" || '-01' is date("payments"."period_month" || '-01')),
	CONSTRAINT "amount_due_valid" CHECK("payments"."amount_due" = cast("payments"."amount_due" as integer) and "payments"."amount_due" >= 0),
	CONSTRAINT "amount_paid_valid" CHECK("payments"."amount_paid" = cast("payments"."amount_paid" as integer) and "payments"."amount_paid" >= 0),
	CONSTRAINT "cancelled_due_valid" CHECK("payments"."cancelled_due" = cast("payments"."cancelled_due" as integer) and "payments"."cancelled_due" >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `payments_by_tenant` ON `payments` (`tenant_id`,`period_month`);--> statement-breakpoint
CREATE INDEX `payments_by_month` ON `payments` (`period_month`);--> statement-breakpoint
CREATE INDEX `payments_by_property` ON `payments` (`property_id`,`period_month`);--> statement-breakpoint
CREATE INDEX `payments_unpaid` ON `payments` (`period_month`) WHERE "payments"."amount_paid" < "payments"."amount_due";--> statement-breakpoint
CREATE INDEX `payments_unbalanced` ON `payments` (`tenant_id`,`period_month`) WHERE "payments"."amount_paid" <> "payments"."amount_due";--> statement-breakpoint
CREATE TABLE `properties` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`name` text NOT NULL,
	`address1` text NOT NULL,
	`address2` text,
	`city` text NOT NULL,
	`postcode` text,
	`unit_label` text,
	`monthly_rent` integer NOT NULL,
	`reminder_day` integer,
	`purchase_price` integer,
	`notes` text,
	`sold_on` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "name_valid" CHECK(length("properties"."name") between 1 and 80),
	CONSTRAINT "monthly_rent_valid" CHECK("properties"."monthly_rent" = cast("properties"."monthly_rent" as integer) and "properties"."monthly_rent" > 0),
	CONSTRAINT "reminder_day_valid" CHECK("properties"."reminder_day" between 1 and 28),
	CONSTRAINT "purchase_price_valid" CHECK("properties"."purchase_price" = cast("properties"."purchase_price" as integer) and "properties"."purchase_price" > 0),
	CONSTRAINT "sold_on_valid" CHECK("properties"."sold_on" is date("properties"."sold_on"))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`tax_year_start_month` integer NOT NULL,
	CONSTRAINT "id_valid" CHECK("settings"."id" between 1 and 1),
	CONSTRAINT "tax_year_start_month_valid" CHECK("settings"."tax_year_start_month" between 1 and 12)
);
--> statement-breakpoint
CREATE TABLE `tenants` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`property_id` text NOT NULL,
	`full_name` text NOT NULL,
	`phone` text,
	`email` text,
	`lease_start` text NOT NULL,
	`lease_end` text,
	`monthly_rent` integer NOT NULL,
	`deposit` integer,
	`deposit_settled_on` text,
	`deposit_refunded` integer,
	`status` text NOT NULL,
	`lease_reminder_days` integer DEFAULT 30 NOT NULL,
	`entered_on` text NOT NULL,
	`next_billing_month` text NOT NULL,
	`deleted_on` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "full_name_valid" CHECK(length("tenants"."full_name") between 1 and 80),
	CONSTRAINT "lease_start_valid" CHECK("tenants"."lease_start" is date("tenants"."lease_start")),
	CONSTRAINT "lease_end_valid" CHECK("tenants"."lease_end" is date("tenants"."lease_end")),
	CONSTRAINT "lease_in_order" CHECK("tenants"."lease_end" >= "tenants"."lease_start"),
	CONSTRAINT "last_day_known" CHECK("tenants"."status" = 'active' or "tenants"."lease_end" is not null),
	CONSTRAINT "monthly_rent_valid" CHECK("tenants"."monthly_rent" = cast("tenants"."monthly_rent" as integer) and "tenants"."monthly_rent" > 0),
	CONSTRAINT "deposit_valid" CHECK("tenants"."deposit" = cast("tenants"."deposit" as integer) and "tenants"."deposit" >= 0),
	CONSTRAINT "deposit_settled_on_valid" CHECK("tenants"."deposit_settled_on" is date("tenants"."deposit_settled_on")),
	CONSTRAINT "deposit_refunded_valid" CHECK("tenants"."deposit_refunded" = cast("tenants"."deposit_refunded" as integer) and "tenants"."deposit_refunded" >= 0),
	CONSTRAINT "status_valid" CHECK("tenants"."status" in ('active', 'notice', 'former')),
	CONSTRAINT "lease_reminder_days_valid" CHECK("tenants"."lease_reminder_days" between 0 and 365),
	CONSTRAINT "entered_on_valid" CHECK("tenants"."entered_on" is date("tenants"."entered_on")),
	CONSTRAINT "next_billing_month_valid" CHECK("tenants"."next_billing_month" || '-01' is date("tenants"."next_billing_month" || '-01')),
	CONSTRAINT "deleted_on_valid" CHECK("tenants"."deleted_on" is date("tenants"."deleted_on"))
);
--> statement-breakpoint
CREATE INDEX `tenants_by_property` ON `tenants` (`property_id`,`status`);--> statement-breakpoint
CREATE INDEX `tenants_by_status` ON `tenants` (`status`,`lease_end`);