<resources>
    <color name="app_action">#6EE79A</color>
    <color name="app_background">#0B1220</color>
</resources>
