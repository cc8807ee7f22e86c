-- Every server-side indicator for midscale hotels within 5 km of a pin, worked out in SQL from the
-- stored rows. It shares no code with evaluation. The table `pin` has lat, lng and city_code.

create function km_to_pin(float8, float8) returns float8 language sql stable as $$
  select 2 * 6371.0088 * asin(sqrt(
    sind(($1 - lat) / 2) ^ 2 + cosd($1) * cosd(lat) * sind(($2 - lng) / 2) ^ 2)) from pin $$;
create function quantile_of(float8[], float8) returns float8 language sql as $$
  select percentile_cont($2) within group (order by x) from unnest($1) x $$;
create function median_of(float8[]) returns float8 language sql as $$ select quantile_of($1, 0.5) $$;
create aggregate med(float8) (sfunc = array_append, stype = float8[], finalfunc = median_of);

create table city_hotels as
  select h.*, km_to_pin(lat, lng) as km,
    (select list_price from hotel_months where hotel_id = h.id and list_price > 0
      order by month desc limit 1)::float8 as p
  from hotels h where city_code = (select city_code from pin);
create table city_blocks as select * from blocks where city_code = (select city_code from pin);
create table city_months as
  select m.*, tier, available, sold, sold * adr as room_revenue, sold * hourly_ratio / 1000 as hourly_sold
  from block_months m join city_blocks b on b.id = m.block_id,
    lateral (select rooms * date_part('day',
      make_date(month / 12, month % 12 + 1, 1) + interval '1 month -1 day') as available) offered,
    lateral (select available * occupancy / 1000 as sold) taken;

-- The sample's tables all end in one month. A comparison with the year before ends in `fair`.
create table ends as
  select max(month)::int as last, max(month) - (max(month) % 12 = 0)::int as fair from city_months;
create function last() returns int language sql stable as $$ select last from ends $$;
create function fair() returns int language sql stable as $$ select fair from ends $$;
create function fair_start(int) returns int language sql stable as $$
  select fair() - $1 + 1 - ((fair() - $1 + 1) % 12 = 1)::int $$;
create function month_key(int) returns text language sql as $$
  select to_char(make_date($1 / 12, $1 % 12 + 1, 1), 'YYYY-MM') $$;

create view city_open as
  select *, (last() - greatest(opened, renovated)) / 12.0::float8 as age
  from city_hotels where status = 'open' and kind = 'hotel';
create view city_tier as select * from city_open where tier = 'midscale';
create table lodgings as select * from city_hotels where km <= 5;
create table h as select * from city_open where km <= 5;
create table t as select * from h where tier = 'midscale';
create view rivals as select * from t order by km limit 8;
create table year_ago as
  select * from lodgings where kind = 'hotel' and status <> 'pipeline'
    and opened <= last() - 12 and (status = 'open' or closed > last() - 12);
create table prices as select m.*, opened from hotel_months m join h on h.id = m.hotel_id;

create table taken as
  select * from city_blocks b where km_to_pin(lat, lng) <= 5 and not exists (
    select from block_members join city_hotels on id = hotel_id where block_id = b.id and km > 10);
create table bm as select * from city_months where block_id in (select id from taken);
create view y as select * from bm where month > last() - 12;
create view ty as select * from y where tier = 'midscale';
create view monthly as
  select month, sum(sold)::float8 / sum(available) as occ, sum(room_revenue)::float8 / sum(available) as revpar
  from y group by month;
create table reported as
  select bm.block_id, bm.month, c.id, c.rooms, c.opened, m.list_price
  from bm join block_members s on s.block_id = bm.block_id and (reporters >> member_index) & 1 = 1
  join city_hotels c on c.id = s.hotel_id join hotel_months m on m.hotel_id = c.id and m.month = bm.month;
create table same_store as
  select a.month, a.available as a1, a.sold as s1, a.room_revenue as v1,
    b.available as a0, b.sold as s0, b.room_revenue as v0
  from bm a join bm b on b.block_id = a.block_id and b.month = a.month - 12 and b.reporters = a.reporters
  where a.month <= fair() and (b.block_id, b.month) not in (
    select block_id, month from reported where opened > month - 6);
create function revpar_change(int) returns float8 language sql as $$
  select (sum(v1)::float8 / sum(a1)) / (sum(v0)::float8 / sum(a0)) - 1
  from same_store where month >= fair_start($1) $$;
create function tier_occupancy(int, int) returns float8 language sql as $$
  select sum(sold)::float8 / sum(available) from bm where tier = 'midscale' and month between $1 and $2 $$;

create table g as
  select dimension, value, sum(share * rooms)::float8 / sum(sum(share * rooms)) over (partition by dimension) as share
  from block_guests join taken on id = block_id group by dimension, value;
create view top_cities as
  select value, share from g where dimension = 'origin' and value <> 'other' order by share desc, value limit 10;
create table city_cells as
  select *, km_to_pin(lat, lng) as km from population
  where city_code = (select city_code from pin) and lat is not null;
create view city_people as select * from city_cells where year = (select max(year) from city_cells);
create view people as select * from city_people where km <= 5;
create table all_places as
  select *, km_to_pin(lat, lng) as km from places where abs(lat - (select lat from pin)) < 0.5;
create view open_places as select * from all_places where planned is not true;
create view near as select * from open_places where km <= 5;
create table firms as
  select * from companies where city_code = (select city_code from pin) and km_to_pin(lat, lng) <= 5;
