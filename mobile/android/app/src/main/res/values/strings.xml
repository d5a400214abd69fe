<resources>
    <string name="app_name">Komora</string>
</resources>
