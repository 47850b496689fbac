<resources>
    <string name="app_name">Coppice</string>
</resources>
