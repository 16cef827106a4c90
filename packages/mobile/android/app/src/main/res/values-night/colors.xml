<resources>
    <color name="accent">#6AA8FF</color>
    <color name="page">#101216</color>
</resources>
