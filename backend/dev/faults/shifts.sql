-- A required geofence, and a shift that starts now for every field member.

INSERT INTO attendance_rules (org_id, late_grace_min, early_grace_min, require_geofence, exempt_field_members)
VALUES (derive_id('organisation'), 5, 5, true, false);

INSERT INTO shift_templates (org_id, id, name, start_min, end_min, site_id, created_by)
VALUES (derive_id('organisation'), derive_id('template'), 'Day', 9 * 60, 17 * 60, derive_id('site'), derive_id('admin'));

INSERT INTO shifts (org_id, id, member_id, date, template_id, name, starts_at, ends_at, site_id,
                    late_grace_min, early_grace_min, created_by)
SELECT m.org_id, gen_random_uuid(), m.id, (now() AT TIME ZONE o.timezone)::date, derive_id('template'), 'Day',
       now(), now() + interval '8 hours', derive_id('site'), 5, 5, m.manager_id
FROM members m
JOIN organisations o ON o.id = m.org_id
WHERE m.is_field;
