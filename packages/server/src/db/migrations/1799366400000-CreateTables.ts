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
  `CREATE INDEX "bookings_by_rider" ON "bookings"  ("riderId", "pickupAt")`,
  `CREATE INDEX "bookings_by_trip" ON "bookings"  ("tripId")`,
  `CREATE UNIQUE INDEX "bookings_one_per_direction"
    ON "bookings"  ("riderId", "shiftDate", "direction")
    WHERE status IN ('booked', 'attended')`,
  `CREATE TYPE "notification_kind"
    AS ENUM('trip_assigned', 'trip_changed', 'trip_cancelled', 'request_submitted', 'request_approved', 'request_declined', 'announcement')`,
  `CREATE TABLE "notifications" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "kind" "notification_kind" NOT NULL,
    "payload" jsonb NOT NULL,
    "sentAt" TIMESTAMP WITH TIME ZONE NOT NULL,
    "read" boolean NOT NULL DEFAULT false,
    CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id")
  )`,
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
    CONSTRAINT "PK_9dd7e50645bff59e9ac5b4725c0" PRIMARY KEY ("id")
  )`,
  `CREATE TYPE "trip_status"
    AS ENUM('scheduled', 'started', 'completed', 'cancelled')`,
  `CREATE TABLE "trips" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "orgId" uuid NOT NULL,
    "routeId" uuid NOT NULL,
    "vehicleId" uuid NOT NULL,
    "driverId" uuid NOT NULL,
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
  `ALTER TABLE "notifications" ADD CONSTRAINT "FK_ac41284f99d958df36531fd0203"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "notifications" ADD CONSTRAINT "FK_692a909ee0fa9383e7859f9b406"
    FOREIGN KEY ("userId")
    REFERENCES "users"("id")`,
  `ALTER TABLE "routes" ADD CONSTRAINT "FK_56f9323f4f61558ddc7996f9db2"
    FOREIGN KEY ("orgId")
    REFERENCES "organisations"("id")`,
  `ALTER TABLE "routes" ADD CONSTRAINT "FK_9db44540e6373afd46a023b5b44"
    FOREIGN KEY ("pairedRouteId")
    REFERENCES "routes"("id") ON DELETE SET NULL`,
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
];

const TABLES = [
  'activities',
  'bookings',
  'notifications',
  'organisations',
  'routes',
  'socket_io_attachments',
  'stops',
  'timetables',
  'trips',
  'users',
  'vehicles',
];
const TYPES = [
  'direction',
  'booking_status',
  'booking_source',
  'check_in_method',
  'cancel_cause',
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
