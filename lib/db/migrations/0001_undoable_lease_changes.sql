PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_payments` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(12)))) NOT NULL,
	`tenant_id` text NOT NULL,
	`property_id` text NOT NULL,
	`period_month` text NOT NULL,
	`monthly_rent` integer NOT NULL,
	`amount_due` integer NOT NULL,
	`amount_paid` integer DEFAULT 0 NOT NULL,
	`cancelled_due` integer,
	`due_before_move_out` integer,
	`note` text,
	FOREIGN KEY (`tenant_id`) REFERENCES `tenants`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "period_month_valid" CHECK("__new_payments"."period_month" || '-01' is date("__new_payments"."period_month" || '-01')),
	CONSTRAINT "monthly_rent_valid" CHECK("__new_payments"."monthly_rent" = cast("__new_payments"."monthly_rent" as integer) and "__new_payments"."monthly_rent" > 0),
	CONSTRAINT "amount_due_valid" CHECK("__new_payments"."amount_due" = cast("__new_payments"."amount_due" as integer) and "__new_payments"."amount_due" >= 0),
	CONSTRAINT "amount_paid_valid" CHECK("__new_payments"."amount_paid" = cast("__new_payments"."amount_paid" as integer) and "__new_payments"."amount_paid" >= 0),
	CONSTRAINT "cancelled_due_valid" CHECK("__new_payments"."cancelled_due" = cast("__new_payments"."cancelled_due" as integer) and "__new_payments"."cancelled_due" >= 0),
	CONSTRAINT "due_before_move_out_valid" CHECK("__new_payments"."due_before_move_out" = cast("__new_payments"."due_before_move_out" as integer) and "__new_payments"."due_before_move_out" >= 0)
);
--> statement-breakpoint
INSERT INTO `__new_payments`("id", "tenant_id", "property_id", "period_month", "monthly_rent", "amount_due", "amount_paid", "cancelled_due", "due_before_move_out", "note") SELECT "id", "tenant_id", "property_id", "period_month", (SELECT "monthly_rent" FROM `tenants` WHERE `tenants`."id" = "tenant_id"), "amount_due", "amount_paid", "cancelled_due", NULL, "note" FROM `payments`;--> statement-breakpoint
DROP TABLE `payments`;--> statement-breakpoint
ALTER TABLE `__new_payments` RENAME TO `payments`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE UNIQUE INDEX `payments_by_tenant` ON `payments` (`tenant_id`,`period_month`);--> statement-breakpoint
CREATE INDEX `payments_by_month` ON `payments` (`period_month`);--> statement-breakpoint
CREATE INDEX `payments_by_property` ON `payments` (`property_id`,`period_month`);--> statement-breakpoint
CREATE INDEX `payments_unpaid` ON `payments` (`period_month`) WHERE "payments"."amount_paid" < "payments"."amount_due";--> statement-breakpoint
CREATE INDEX `payments_unbalanced` ON `payments` (`tenant_id`,`period_month`) WHERE "payments"."amount_paid" <> "payments"."amount_due";--> statement-breakpoint
CREATE TABLE `__new_tenants` (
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
	`deposit_damage` integer,
	`deposit_instalment_id` text,
	`status` text NOT NULL,
	`lease_reminder_days` integer DEFAULT 30 NOT NULL,
	`entered_on` text NOT NULL,
	`next_billing_month` text NOT NULL,
	`deleted_on` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "full_name_valid" CHECK(length("__new_tenants"."full_name") between 1 and 80),
	CONSTRAINT "lease_start_valid" CHECK("__new_tenants"."lease_start" is date("__new_tenants"."lease_start")),
	CONSTRAINT "lease_end_valid" CHECK("__new_tenants"."lease_end" is date("__new_tenants"."lease_end")),
	CONSTRAINT "lease_in_order" CHECK("__new_tenants"."lease_end" >= "__new_tenants"."lease_start"),
	CONSTRAINT "last_day_known" CHECK("__new_tenants"."status" = 'active' or "__new_tenants"."lease_end" is not null),
	CONSTRAINT "monthly_rent_valid" CHECK("__new_tenants"."monthly_rent" = cast("__new_tenants"."monthly_rent" as integer) and "__new_tenants"."monthly_rent" > 0),
	CONSTRAINT "deposit_valid" CHECK("__new_tenants"."deposit" = cast("__new_tenants"."deposit" as integer) and "__new_tenants"."deposit" >= 0),
	CONSTRAINT "deposit_settled_on_valid" CHECK("__new_tenants"."deposit_settled_on" is date("__new_tenants"."deposit_settled_on")),
	CONSTRAINT "deposit_refunded_valid" CHECK("__new_tenants"."deposit_refunded" = cast("__new_tenants"."deposit_refunded" as integer) and "__new_tenants"."deposit_refunded" >= 0),
	CONSTRAINT "deposit_damage_valid" CHECK("__new_tenants"."deposit_damage" = cast("__new_tenants"."deposit_damage" as integer) and "__new_tenants"."deposit_damage" >= 0),
	CONSTRAINT "status_valid" CHECK("__new_tenants"."status" in ('active', 'notice', 'former')),
	CONSTRAINT "lease_reminder_days_valid" CHECK("__new_tenants"."lease_reminder_days" between 0 and 365),
	CONSTRAINT "entered_on_valid" CHECK("__new_tenants"."entered_on" is date("__new_tenants"."entered_on")),
	CONSTRAINT "next_billing_month_valid" CHECK("__new_tenants"."next_billing_month" || '-01' is date("__new_tenants"."next_billing_month" || '-01')),
	CONSTRAINT "deleted_on_valid" CHECK("__new_tenants"."deleted_on" is date("__new_tenants"."deleted_on"))
);
--> statement-breakpoint
INSERT INTO `__new_tenants`("id", "property_id", "full_name", "phone", "email", "lease_start", "lease_end", "monthly_rent", "deposit", "deposit_settled_on", "deposit_refunded", "deposit_damage", "deposit_instalment_id", "status", "lease_reminder_days", "entered_on", "next_billing_month", "deleted_on", "created_at") SELECT "id", "property_id", "full_name", "phone", "email", "lease_start", "lease_end", "monthly_rent", "deposit", "deposit_settled_on", "deposit_refunded", NULL, NULL, "status", "lease_reminder_days", "entered_on", "next_billing_month", "deleted_on", "created_at" FROM `tenants`;--> statement-breakpoint
DROP TABLE `tenants`;--> statement-breakpoint
ALTER TABLE `__new_tenants` RENAME TO `tenants`;--> statement-breakpoint
CREATE INDEX `tenants_by_property` ON `tenants` (`property_id`,`status`);--> statement-breakpoint
CREATE INDEX `tenants_by_status` ON `tenants` (`status`,`lease_end`);