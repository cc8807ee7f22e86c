-- Release 1's rent-free months were also its works. A plan with every term typed keeps its figures,
-- and any other is marked so that the app says that its defaults changed. See plan-upgrade.ts in common.
UPDATE "site_reports"
SET "plan" = "plan"
  || jsonb_strip_nulls(jsonb_build_object('worksMonths', "plan" -> 'rentFreeMonths'))
  || CASE
    WHEN "plan" ?& ARRAY[
      'rooms', 'areaSqm', 'upfrontCents', 'yearlyFixedCostCents', 'costPerNightCents', 'revenueShare',
      'otherIncomeShare', 'occupancy', 'adrCents', 'paybackYears', 'leaseMonths', 'rentFreeMonths',
      'rentRise', 'rentRiseEveryMonths', 'rampStart', 'rampStep'
    ] THEN '{"vatShare": 0, "depositMonths": 0, "rentAheadMonths": 0}'::jsonb
    ELSE '{"defaultsChanged": true}'::jsonb
  END
WHERE jsonb_typeof("plan") = 'object';
