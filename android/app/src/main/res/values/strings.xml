<resources>
    <string name="app_name">Vitasprig</string>
</resources>
