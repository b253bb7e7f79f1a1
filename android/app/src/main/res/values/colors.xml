<resources>
    <color name="app_action">#047857</color>
    <color name="app_background">#F7FAF8</color>
    <color name="ic_launcher_background">#DCFCE7</color>
</resources>
