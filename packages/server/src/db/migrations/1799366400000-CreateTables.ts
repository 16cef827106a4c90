// The first schema.

import type { MigrationInterface, QueryRunner } from 'typeorm';

const STATEMENTS = [
  `CREATE TABLE "activities" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "actorId" uuid NOT NULL,
    "at" TIMESTAMP WITH TIME ZONE NOT NULL,
    "subject" text NOT NULL,
    "subjectId" uuid,
    "summary" text NOT NULL,
    CONSTRAINT "PK_7f4004429f731ffb9c88eb486a8" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "activities_by_time" ON "activities"  ("orgId", "at")`,
  `CREATE TABLE "allowances" (
    "key" character varying(255) NOT NULL,
    "points" integer NOT NULL DEFAULT '0',
    "expire" bigint,
    CONSTRAINT "PK_172d42f92384571b856e7e3e162" PRIMARY KEY ("key")
  )`,
  `CREATE TYPE "direction" AS ENUM('to_work', 'to_home')`,
  `CREATE TYPE "booking_status"
    AS ENUM('booked', 'cancelled', 'attended', 'no_show')`,
  `CREATE TYPE "booking_source" AS ENUM('self', 'import', 'request', 'admin')`,
  `CREATE TYPE "check_in_method" AS ENUM('scan', 'driver', 'admin')`,
  `CREATE TYPE "cancel_cause"
    AS ENUM('rider', 'admin', 'trip', 'request', 'deactivation')`,
  `CREATE TABLE "bookings" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "tripId" uuid NOT NULL,
    "shiftDate" date NOT NULL,
    "direction" "direction" NOT NULL,
    "riderId" uuid NOT NULL,
    "stopId" uuid NOT NULL,
    "dropOffStopId" uuid,
    "status" "booking_status" NOT NULL DEFAULT 'booked',
    "source" "booking_source" NOT NULL,
    "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "stopName" text NOT NULL,
    "meetingPoint" text,
    "pickupAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "destinationName" text NOT NULL,
    "arriveAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "checkedInAt" TIMESTAMP WITH TIME ZONE,
    "checkInMethod" "check_in_method",
    "checkedInById" uuid,
    "cancelledAt" TIMESTAMP WITH TIME ZONE,
    "cancelCause" "cancel_cause",
    CONSTRAINT "PK_bee6805982cc1e248e94ce94957" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "bookings_by_drop_off"
    ON "bookings"  ("dropOffStopId")
    WHERE "dropOffStopId" IS NOT NULL`,
  `CREATE INDEX "bookings_by_stop" ON "bookings"  ("stopId")`,
  `CREATE INDEX "bookings_by_rider" ON "bookings"  ("riderId", "pickupAt")`,
  `CREATE INDEX "bookings_by_trip" ON "bookings"  ("tripId", "status")`,
  `CREATE UNIQUE INDEX "bookings_one_per_direction"
    ON "bookings"  ("riderId", "shiftDate", "direction")
    WHERE status IN ('booked', 'attended')`,
  `CREATE TABLE "closures" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "name" text NOT NULL,
    "fromDate" date NOT NULL,
    "untilDate" date NOT NULL,
    CONSTRAINT "PK_46899be9fc60da350bc4d55a2de" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "closures_by_end" ON "closures"  ("orgId", "untilDate")`,
  `CREATE TYPE "request_status"
    AS ENUM('pending', 'approved', 'declined', 'withdrawn')`,
  `CREATE TABLE "extra_requests" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "riderId" uuid NOT NULL,
    "managerId" uuid,
    "date" date NOT NULL,
    "direction" "direction" NOT NULL,
    "desiredTime" text NOT NULL,
    "stopId" uuid NOT NULL,
    "reason" text NOT NULL,
    "status" "request_status" NOT NULL DEFAULT 'pending',
    "note" text,
    "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "decidedAt" TIMESTAMP WITH TIME ZONE,
    "decidedById" uuid,
    "tripId" uuid,
    "bookingId" uuid,
    CONSTRAINT "PK_e54680482d4611e0e25b6ee76cc" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "extra_requests_by_trip" ON "extra_requests"  ("tripId")`,
  `CREATE INDEX "extra_requests_by_booking" ON "extra_requests"  ("bookingId")`,
  `CREATE INDEX "extra_requests_by_rider"
    ON "extra_requests"  ("riderId", "createdAt")`,
  `CREATE INDEX "extra_requests_by_date" ON "extra_requests"  ("orgId", "date")`,
  `CREATE TYPE "import_kind" AS ENUM('shifts', 'people')`,
  `CREATE TYPE "import_status"
    AS ENUM('uploaded', 'validated', 'applied', 'failed')`,
  `CREATE TYPE "date_order" AS ENUM('day_first', 'month_first')`,
  `CREATE TABLE "import_jobs" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "kind" "import_kind" NOT NULL,
    "fileName" text NOT NULL,
    "status" "import_status" NOT NULL,
    "failure" text,
    "uploadedById" uuid NOT NULL,
    "uploadedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "appliedAt" TIMESTAMP WITH TIME ZONE,
    "sheetName" text,
    "columns" json NOT NULL,
    "remarks" json NOT NULL,
    "dateQuestion" json,
    "dateOrder" "date_order",
    "rowCount" integer NOT NULL,
    "counts" json NOT NULL,
    "errors" json NOT NULL,
    "choices" json NOT NULL,
    "failedSincePreview" integer NOT NULL,
    CONSTRAINT "PK_4d206c602f173f98e4bb85819a3" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "import_jobs_by_time" ON "import_jobs"  ("orgId", "uploadedAt")`,
  `CREATE TYPE "row_outcome" AS ENUM('new', 'changed', 'unchanged', 'error')`,
  `CREATE TABLE "import_rows" (
    "importId" uuid NOT NULL,
    "id" integer NOT NULL,
    "orgId" uuid NOT NULL,
    "cells" json NOT NULL,
    "outcome" "row_outcome" NOT NULL,
    "problem" json,
    "note" text,
    CONSTRAINT "PK_1b1e8c7ca006f797b945ebfdb48" PRIMARY KEY ("importId", "id")
  )`,
  `CREATE TYPE "notification_kind"
    AS ENUM('trip_assigned', 'trip_changed', 'trip_cancelled', 'request_submitted', 'request_approved', 'request_declined', 'announcement')`,
  `CREATE TABLE "notifications" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "kind" "notification_kind" NOT NULL,
    "payload" jsonb NOT NULL,
    "sentAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "seq" BIGSERIAL NOT NULL,
    "read" boolean NOT NULL DEFAULT false,
    "acknowledged" boolean NOT NULL DEFAULT false,
    "mailDueAt" TIMESTAMP WITH TIME ZONE,
    CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "notifications_to_mail"
    ON "notifications"  ("mailDueAt")
    WHERE "mailDueAt" IS NOT NULL`,
  `CREATE INDEX "notifications_unread"
    ON "notifications"  ("userId")
    WHERE NOT read`,
  `CREATE INDEX "notifications_by_age" ON "notifications"  ("sentAt")`,
  `CREATE INDEX "notifications_by_user"
    ON "notifications"  ("userId", "sentAt")`,
  `CREATE TABLE "organisations" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "name" text NOT NULL,
    "timezone" text NOT NULL,
    "bookingCutoffMin" integer NOT NULL DEFAULT '30',
    "cancelCutoffMin" integer NOT NULL DEFAULT '15',
    "nightShiftEndsBy" text NOT NULL DEFAULT '12:00',
    "positionRetentionDays" integer NOT NULL DEFAULT '30',
    CONSTRAINT "PK_7bf54cba378d5b2f1d4c10ef4df" PRIMARY KEY ("id")
  )`,
  `CREATE TABLE "queued_mails" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "letter" jsonb NOT NULL,
    "dueAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "attempts" integer NOT NULL DEFAULT '0',
    "turn" bigint,
    "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "tripId" uuid,
    "notificationId" uuid,
    CONSTRAINT "PK_78e9ee27db0e2cad33b35ff1769" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "queued_mails_by_user" ON "queued_mails"  ("userId", "turn")`,
  `CREATE INDEX "queued_mails_by_urgency"
    ON "queued_mails"  ("expiresAt", "dueAt")`,
  `CREATE TABLE "routes" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "name" text NOT NULL,
    "direction" "direction" NOT NULL,
    "pairedRouteId" uuid,
    "learnedLine" text,
    "archivedAt" TIMESTAMP WITH TIME ZONE,
    CONSTRAINT "PK_76100511cdfa1d013c859f01d8b" PRIMARY KEY ("id")
  )`,
  `CREATE UNIQUE INDEX "routes_name"
    ON "routes"  ("orgId", "direction", "name")
    WHERE "archivedAt" IS NULL`,
  `CREATE TABLE "route_models" (
    "routeId" uuid NOT NULL,
    "orgId" uuid NOT NULL,
    "stamp" uuid NOT NULL,
    "model" json NOT NULL,
    CONSTRAINT "PK_cd1ba1ccfa01d35ad15a48c42bb" PRIMARY KEY ("routeId")
  )`,
  `CREATE TABLE "sign_ins" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "lastUsedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "lastUsedHash" text,
    CONSTRAINT "PK_4579b825694df5090ed8a003735" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "sign_ins_by_user" ON "sign_ins"  ("userId")`,
  `CREATE TABLE "refresh_tokens" (
    "hash" text NOT NULL,
    "signInId" uuid NOT NULL,
    "parentHash" text,
    "issuedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    CONSTRAINT "PK_2cf4b2a681a38f8044d688b9ccb" PRIMARY KEY ("hash")
  )`,
  `CREATE INDEX "refresh_tokens_by_age" ON "refresh_tokens"  ("issuedAt")`,
  `CREATE INDEX "refresh_tokens_by_sign_in" ON "refresh_tokens"  ("signInId")`,
  `CREATE TABLE "sign_in_codes" (
    "userId" uuid NOT NULL,
    "hash" text NOT NULL,
    "triesLeft" integer NOT NULL,
    "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    CONSTRAINT "PK_74ef89818f8c44dea845c7bf28c" PRIMARY KEY ("userId")
  )`,
  `CREATE TABLE "socket_io_attachments" (
    "id" BIGSERIAL NOT NULL,
    "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
    "payload" bytea NOT NULL,
    CONSTRAINT "PK_dc5b76127041ee7cfa4d5f416d1" PRIMARY KEY ("id")
  )`,
  `CREATE TABLE "stops" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "routeId" uuid NOT NULL,
    "seq" integer NOT NULL,
    "name" text NOT NULL,
    "lat" double precision NOT NULL,
    "lng" double precision NOT NULL,
    "offsetMin" integer NOT NULL,
    "meetingPoint" text,
    "atWorkplace" boolean NOT NULL DEFAULT false,
    "archivedAt" TIMESTAMP WITH TIME ZONE,
    CONSTRAINT "PK_ed1be877403ad3c921b07f62ca5" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "stops_in_order" ON "stops"  ("routeId", "seq")`,
  `CREATE TABLE "timetables" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "routeId" uuid NOT NULL,
    "vehicleId" uuid NOT NULL,
    "driverId" uuid NOT NULL,
    "departTime" text NOT NULL,
    "weekdays" integer array NOT NULL,
    "fromDate" date NOT NULL,
    "untilDate" date,
    "shiftOffsetDays" integer,
    "madeUntil" date,
    CONSTRAINT "PK_9dd7e50645bff59e9ac5b4725c0" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "timetables_by_organisation" ON "timetables"  ("orgId")`,
  `CREATE TYPE "trip_status"
    AS ENUM('scheduled', 'started', 'completed', 'cancelled')`,
  `CREATE TABLE "trips" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "routeId" uuid NOT NULL,
    "vehicleId" uuid NOT NULL,
    "driverId" uuid NOT NULL,
    "relievedAt" jsonb NOT NULL DEFAULT '{}',
    "direction" "direction" NOT NULL,
    "departAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "finishAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "shiftDate" date NOT NULL,
    "status" "trip_status" NOT NULL DEFAULT 'scheduled',
    "startedAt" TIMESTAMP WITH TIME ZONE,
    "endedAt" TIMESTAMP WITH TIME ZONE,
    "qrSecret" text NOT NULL,
    "qrVersion" integer NOT NULL DEFAULT '1',
    "capacity" integer NOT NULL,
    "seatsTaken" integer NOT NULL DEFAULT '0',
    "revision" integer NOT NULL DEFAULT '0',
    "timetableId" uuid,
    "timetableDate" date,
    "editedByHand" boolean NOT NULL DEFAULT false,
    "cancelledByHand" boolean NOT NULL DEFAULT false,
    CONSTRAINT "trips_slot" UNIQUE ("id", "orgId", "shiftDate", "direction"),
    CONSTRAINT "trips_not_oversold" CHECK ("seatsTaken" BETWEEN 0 AND capacity),
    CONSTRAINT "PK_f71c231dee9c05a9522f9e840f5" PRIMARY KEY ("id")
  )`,
  `CREATE UNIQUE INDEX "trips_once_per_timetable_date"
    ON "trips"  ("timetableId", "timetableDate")`,
  `CREATE UNIQUE INDEX "trips_one_running"
    ON "trips"  ("driverId")
    WHERE status = 'started'`,
  `CREATE INDEX "trips_by_vehicle" ON "trips"  ("vehicleId", "departAt")`,
  `CREATE INDEX "trips_by_driver" ON "trips"  ("driverId", "departAt")`,
  `CREATE INDEX "trips_by_route" ON "trips"  ("routeId", "departAt")`,
  `CREATE INDEX "trips_by_departure" ON "trips"  ("orgId", "departAt")`,
  `CREATE TABLE "trip_stop_times" (
    "tripId" uuid NOT NULL,
    "seq" integer NOT NULL,
    "orgId" uuid NOT NULL,
    "stopId" uuid NOT NULL,
    "stopName" text NOT NULL,
    "plannedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "arrivedAt" TIMESTAMP WITH TIME ZONE,
    "leftAt" TIMESTAMP WITH TIME ZONE,
    CONSTRAINT "PK_2624bd7bd2599a8fa1a3d307b4b" PRIMARY KEY ("tripId", "seq")
  )`,
  `CREATE TABLE "trip_tracks" (
    "tripId" uuid NOT NULL,
    "orgId" uuid NOT NULL,
    "revision" integer NOT NULL,
    "track" json NOT NULL,
    CONSTRAINT "PK_9683bcf313a4ab25a55cb344938" PRIMARY KEY ("tripId")
  )`,
  `CREATE TYPE "role" AS ENUM('rider', 'driver', 'manager', 'admin')`,
  `CREATE TABLE "users" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "role" "role" NOT NULL,
    "fullName" text NOT NULL,
    "email" text NOT NULL,
    "routeId" uuid,
    "managerId" uuid,
    "homeLat" double precision,
    "homeLng" double precision,
    "homeStopId" uuid,
    "pushToken" text,
    "active" boolean NOT NULL DEFAULT true,
    "noMailbox" boolean NOT NULL DEFAULT false,
    "passwordHash" text,
    "mustChangePassword" boolean NOT NULL DEFAULT false,
    "lastSignInAt" TIMESTAMP WITH TIME ZONE,
    CONSTRAINT "users_email_folded" CHECK (email = lower(btrim(email))),
    CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
  )`,
  `CREATE INDEX "users_by_manager" ON "users"  ("managerId")`,
  `CREATE INDEX "users_by_route" ON "users"  ("routeId")`,
  `CREATE INDEX "users_by_role" ON "users"  ("orgId", "role")`,
  `CREATE INDEX "users_by_name" ON "users"  ("orgId", "fullName")`,
  `CREATE UNIQUE INDEX "users_email" ON "users"  ("email")`,
  `CREATE TABLE "vehicles" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "plate" text NOT NULL,
    "capacity" integer NOT NULL,
    "archivedAt" TIMESTAMP WITH TIME ZONE,
    CONSTRAINT "vehicles_capacity" CHECK (capacity BETWEEN 1 AND 80),
    CONSTRAINT "PK_18d8646b59304dce4af3a9e35b6" PRIMARY KEY ("id")
  )`,
  `CREATE UNIQUE INDEX "vehicles_plate"
    ON "vehicles"  ("orgId", "plate")
    WHERE "archivedAt" IS NULL`,
  `CREATE TABLE "vehicle_positions" (
    "tripId" uuid NOT NULL,
    "recordedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "orgId" uuid NOT NULL,
    "lat" double precision NOT NULL,
    "lng" double precision NOT NULL,
    "heading" double precision,
    "speed" double precision,
    CONSTRAINT "PK_6a180fabf7364c2c253addf8e6a" PRIMARY KEY ("tripId", "recordedAt")
  )`,
  `CREATE INDEX "vehicle_positions_by_age"
    ON "vehicle_positions"  ("orgId", "recordedAt")`,
  `ALTER TABLE "activities" ADD CONSTRAINT "FK_0b541eb5800f98aa717f4ec2f5c"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "activities" ADD CONSTRAINT "FK_6d64140609adc1f8c5e6d2e7b3f"
    FOREIGN KEY ("actorId")
    REFERENCES "users"("id")`,
  `ALTER TABLE "bookings" ADD CONSTRAINT "FK_b516155a6888238ca6454c894dc"
    FOREIGN KEY ("riderId")
    REFERENCES "users"("id")`,
  `ALTER TABLE "bookings" ADD CONSTRAINT "FK_506aeeda87f4edcf1052a210413"
    FOREIGN KEY ("stopId")
    REFERENCES "stops"("id")`,
  `ALTER TABLE "bookings" ADD CONSTRAINT "FK_bf723eecf5d930c7282f5ab99be"
    FOREIGN KEY ("dropOffStopId")
    REFERENCES "stops"("id")`,
  `ALTER TABLE "bookings" ADD CONSTRAINT "FK_f7604ce709ad627b2c83a90dd00"
    FOREIGN KEY ("checkedInById")
    REFERENCES "users"("id")`,
  `ALTER TABLE "bookings" ADD CONSTRAINT "bookings_trip"
    FOREIGN KEY ("tripId", "orgId", "shiftDate", "direction")
    REFERENCES "trips"("id","orgId","shiftDate","direction") ON UPDATE CASCADE`,
  `ALTER TABLE "closures" ADD CONSTRAINT "FK_5368a3a167568ce318f78fd5e28"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "extra_requests" ADD CONSTRAINT "FK_cbcfecd533be34ddec076cf7b81"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "extra_requests" ADD CONSTRAINT "FK_ab8f31c0e48e9b29fa81a33e94a"
    FOREIGN KEY ("riderId")
    REFERENCES "users"("id")`,
  `ALTER TABLE "extra_requests" ADD CONSTRAINT "FK_2e0956fb43ba4d4646db70e59b0"
    FOREIGN KEY ("managerId")
    REFERENCES "users"("id")`,
  `ALTER TABLE "extra_requests" ADD CONSTRAINT "FK_2002887f3fb48b865825bd37c53"
    FOREIGN KEY ("stopId")
    REFERENCES "stops"("id")`,
  `ALTER TABLE "extra_requests" ADD CONSTRAINT "FK_b4b4ed1b33a3cc50a8d9b6b5092"
    FOREIGN KEY ("decidedById")
    REFERENCES "users"("id")`,
  `ALTER TABLE "extra_requests" ADD CONSTRAINT "FK_ff15b9ba7f649ab2fb677b721f9"
    FOREIGN KEY ("tripId")
    REFERENCES "trips"("id") ON DELETE SET NULL`,
  `ALTER TABLE "extra_requests" ADD CONSTRAINT "FK_971f0e43b6aa7869c5e21393ba6"
    FOREIGN KEY ("bookingId")
    REFERENCES "bookings"("id") ON DELETE SET NULL`,
  `ALTER TABLE "import_jobs" ADD CONSTRAINT "FK_e891ea6792e3dfdf2a010ce2b2c"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "import_jobs" ADD CONSTRAINT "FK_b915fd767b8d5411aa9a8aeec56"
    FOREIGN KEY ("uploadedById")
    REFERENCES "users"("id")`,
  `ALTER TABLE "notifications" ADD CONSTRAINT "FK_ac41284f99d958df36531fd0203"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "notifications" ADD CONSTRAINT "FK_692a909ee0fa9383e7859f9b406"
    FOREIGN KEY ("userId")
    REFERENCES "users"("id")`,
  `ALTER TABLE "queued_mails" ADD CONSTRAINT "FK_705c6bca3348af41a0e05e346c0"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "queued_mails" ADD CONSTRAINT "FK_148106ba291aadc96b425659b67"
    FOREIGN KEY ("userId")
    REFERENCES "users"("id") ON DELETE CASCADE`,
  `ALTER TABLE "routes" ADD CONSTRAINT "FK_56f9323f4f61558ddc7996f9db2"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "routes" ADD CONSTRAINT "FK_9db44540e6373afd46a023b5b44"
    FOREIGN KEY ("pairedRouteId")
    REFERENCES "routes"("id") ON DELETE SET NULL`,
  `ALTER TABLE "route_models" ADD CONSTRAINT "FK_cd1ba1ccfa01d35ad15a48c42bb"
    FOREIGN KEY ("routeId")
    REFERENCES "routes"("id") ON DELETE CASCADE`,
  `ALTER TABLE "sign_ins" ADD CONSTRAINT "FK_e0027d52adcf746c32ed01b02ee"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "sign_ins" ADD CONSTRAINT "FK_f4334a00648ac7e585288ae9576"
    FOREIGN KEY ("userId")
    REFERENCES "users"("id") ON DELETE CASCADE`,
  `ALTER TABLE "refresh_tokens" ADD CONSTRAINT "FK_75198d72bdfe652809abde0c3cc"
    FOREIGN KEY ("signInId")
    REFERENCES "sign_ins"("id") ON DELETE CASCADE`,
  `ALTER TABLE "sign_in_codes" ADD CONSTRAINT "FK_74ef89818f8c44dea845c7bf28c"
    FOREIGN KEY ("userId")
    REFERENCES "users"("id") ON DELETE CASCADE`,
  `ALTER TABLE "stops" ADD CONSTRAINT "FK_b13a432cb2e9f518a6a735aedfa"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "stops" ADD CONSTRAINT "FK_2f85858d171866733136001c4d9"
    FOREIGN KEY ("routeId")
    REFERENCES "routes"("id") ON DELETE CASCADE`,
  `ALTER TABLE "timetables" ADD CONSTRAINT "FK_3b4ff513cbf62a77032043d984c"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "timetables" ADD CONSTRAINT "FK_c5ee216c741938165bf6a01f63f"
    FOREIGN KEY ("routeId")
    REFERENCES "routes"("id")`,
  `ALTER TABLE "timetables" ADD CONSTRAINT "FK_f27828f87839cbb88ec1a15f7a7"
    FOREIGN KEY ("vehicleId")
    REFERENCES "vehicles"("id")`,
  `ALTER TABLE "timetables" ADD CONSTRAINT "FK_16408301e0b5e5ac1983d800bcc"
    FOREIGN KEY ("driverId")
    REFERENCES "users"("id")`,
  `ALTER TABLE "trips" ADD CONSTRAINT "FK_b57af4f3b219b6dcc3e02381d6e"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "trips" ADD CONSTRAINT "FK_3fcad6442389eeb7aea5f1f25a8"
    FOREIGN KEY ("routeId")
    REFERENCES "routes"("id")`,
  `ALTER TABLE "trips" ADD CONSTRAINT "FK_d3cea80b69fc4ecfd2273068395"
    FOREIGN KEY ("vehicleId")
    REFERENCES "vehicles"("id")`,
  `ALTER TABLE "trips" ADD CONSTRAINT "FK_fc5a8911f85074a660a4304baa1"
    FOREIGN KEY ("driverId")
    REFERENCES "users"("id")`,
  `ALTER TABLE "trips" ADD CONSTRAINT "FK_b99b2c805a3dd7eb0752504e959"
    FOREIGN KEY ("timetableId")
    REFERENCES "timetables"("id") ON DELETE SET NULL`,
  `ALTER TABLE "trip_stop_times" ADD CONSTRAINT "FK_e3885ac6fc1ed423326d29f8a30"
    FOREIGN KEY ("tripId")
    REFERENCES "trips"("id") ON DELETE CASCADE`,
  `ALTER TABLE "trip_tracks" ADD CONSTRAINT "FK_9683bcf313a4ab25a55cb344938"
    FOREIGN KEY ("tripId")
    REFERENCES "trips"("id") ON DELETE CASCADE`,
  `ALTER TABLE "users" ADD CONSTRAINT "FK_1890588e47e133fd85670f187d6"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "users" ADD CONSTRAINT "FK_29ef7cc36fbcfa1b329e8c5e1dc"
    FOREIGN KEY ("routeId")
    REFERENCES "routes"("id")`,
  `ALTER TABLE "users" ADD CONSTRAINT "FK_874662e039ab7d31a71450eb501"
    FOREIGN KEY ("managerId")
    REFERENCES "users"("id")`,
  `ALTER TABLE "users" ADD CONSTRAINT "FK_55e8f3250636b590ebb1a557439"
    FOREIGN KEY ("homeStopId")
    REFERENCES "stops"("id")`,
  `ALTER TABLE "vehicles" ADD CONSTRAINT "FK_96944a58694b9eff2496207b0dd"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "vehicle_positions" ADD CONSTRAINT "FK_a77e39e2a9c6d4ffd691802a78e"
    FOREIGN KEY ("tripId")
    REFERENCES "trips"("id") ON DELETE CASCADE`,
];

const TABLES = [
  'activities',
  'allowances',
  'bookings',
  'closures',
  'extra_requests',
  'import_jobs',
  'import_rows',
  'notifications',
  'organisations',
  'queued_mails',
  'routes',
  'route_models',
  'sign_ins',
  'refresh_tokens',
  'sign_in_codes',
  'socket_io_attachments',
  'stops',
  'timetables',
  'trips',
  'trip_stop_times',
  'trip_tracks',
  'users',
  'vehicles',
  'vehicle_positions',
];
const TYPES = [
  'direction',
  'booking_status',
  'booking_source',
  'check_in_method',
  'cancel_cause',
  'request_status',
  'import_kind',
  'import_status',
  'date_order',
  'row_outcome',
  'notification_kind',
  'trip_status',
  'role',
];

export class CreateTables implements MigrationInterface {
  name = 'CreateTables1799366400000';

  async up(runner: QueryRunner): Promise<void> {
    for (const statement of STATEMENTS) await runner.query(statement);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`DROP TABLE ${TABLES.join(', ')} CASCADE`);
    await runner.query(`DROP TYPE ${TYPES.join(', ')}`);
  }
}
